import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { useClosingAction } from '../../../components/hooks/useClosingAction';
import { useHistoryLabels } from '../../../components/hooks/useHistoryLabels';
import { useServices } from '../../../components/hooks/useServices';
import type { IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';

const DESTINATIONS = [
  { route: 'Import', icon: 'tray-arrow-down', title: 'Import' },
  { route: 'Export', icon: 'export-variant', title: 'Export' },
  { route: 'Categories', icon: 'shape', title: 'Categories' },
  { route: 'Duplicates', icon: 'content-duplicate', title: 'Find duplicates' },
] as const;

interface ListMenuSheetProps {
  /** Undefined while there is nothing to select. */
  readonly onStartSelection?: () => void;
  /** Undefined unless a search shows some of the points. */
  readonly onKeepResult?: () => void;
  readonly onClose: () => void;
}

export function ListMenuSheet(props: ListMenuSheetProps): ReactElement {
  const { onStartSelection, onKeepResult, onClose } = props;
  const navigation = useNavigation();
  const { changes } = useServices();
  const { undoLabel, redoLabel } = useHistoryLabels();
  const closeAndRun = useClosingAction(onClose);

  function renderItem(icon: IconName, title: string, action: () => void): ReactElement {
    return <Row key={title} icon={icon} title={title} onPress={() => closeAndRun(action)} />;
  }

  const editItems = [
    onStartSelection &&
      renderItem('checkbox-multiple-marked-outline', 'Select points', onStartSelection),
    onKeepResult && renderItem('content-cut', 'Keep only these', onKeepResult),
    undoLabel && renderItem('undo', `Undo ${undoLabel}`, changes.undo),
    redoLabel && renderItem('redo', `Redo ${redoLabel}`, changes.redo),
  ].filter(Boolean);
  return (
    <Sheet title="Your points" onClose={onClose}>
      {editItems}
      {editItems.length > 0 && <Divider style={styles.divider} />}
      {DESTINATIONS.map(({ route, icon, title }) =>
        renderItem(icon, title, () => navigation.navigate(route)),
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: 6 },
});
