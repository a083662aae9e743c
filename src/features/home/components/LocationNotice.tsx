import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { BLOCKER_TEXTS } from '../../permissions/blockerTexts';
import { useLocationBlocker } from '../../permissions/hooks/useLocationBlocker';

/** Says that alerts cannot run, and leads to the explainer on the Radar tab. */
export function LocationNotice(): ReactElement | null {
  const navigation = useNavigation();
  const blocker = useLocationBlocker();
  if (!blocker) return null;
  const { icon, title } = BLOCKER_TEXTS[blocker];
  const openExplainer = (): void => navigation.navigate('Tabs', { screen: 'Radar' });
  return (
    <Notice
      tone="warning"
      icon={icon}
      title={title}
      message="You get no alerts for now."
      actions={[{ label: 'Set up', onPress: openExplainer }]}
    />
  );
}
