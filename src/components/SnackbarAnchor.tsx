import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getNewestEntry } from '../store/library/undoStack';
import type { SnackbarMessage } from '../store/snackbarStore';
import { MIN_TARGET_SIZE, PAGE_PADDING, RADII, SHADOWS } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';
import { useLibrary, useServices } from './hooks/useServices';
import type { LabelledAction } from './Notice';
import { Touchable } from './Touchable';

const DISPLAY_DURATION_MS = 6000;

interface SnackbarAnchorProps {
  /** Distance from the bottom of the parent view. */
  readonly bottom: number;
}

/** Shows the snackbar message on the focused screen. Each screen places it clear of its controls. */
export function SnackbarAnchor({ bottom }: SnackbarAnchorProps): ReactElement | null {
  const message = useStore(useServices().snackbar, (state) => state.message);
  const isFocused = useIsFocused();
  return isFocused && message ? <Snackbar message={message} bottom={bottom} /> : null;
}

function Snackbar({
  message,
  bottom,
}: SnackbarAnchorProps & { readonly message: SnackbarMessage }): ReactElement {
  const colors = useColors();
  const { snackbar, adapters } = useServices();
  const actions = useSnackbarActions(message);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    // The timer outlives this screen, so that navigation does not extend the message's duration.
    adapters.clock.startTimer(() => {
      if (snackbar.getState().message === message) snackbar.dismiss();
    }, DISPLAY_DURATION_MS);
  }, [adapters.clock, message, snackbar]);

  return (
    <View
      testID="snackbar"
      style={[styles.snackbar, { bottom, backgroundColor: colors.inverseSurface }]}
    >
      <AppText color="onInverseSurface" style={styles.text}>
        {message.text}
      </AppText>
      {actions.map(({ label, onPress }) => (
        <Touchable
          key={label}
          label={label}
          style={styles.action}
          onPress={() => {
            // A second tap can arrive before the snackbar has unmounted.
            if (snackbar.getState().message !== message) return;
            snackbar.dismiss();
            onPress();
          }}
        >
          <AppText variant="button" color="inverseAccent">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

function useSnackbarActions({
  editPointId,
  offersUpgrade,
  undoEntry,
}: SnackbarMessage): LabelledAction[] {
  const navigation = useNavigation();
  const { changes } = useServices();
  const newestUndoEntry = useLibrary(({ undoStack }) => getNewestEntry(undoStack));
  const actions: LabelledAction[] = [];
  if (editPointId !== undefined) {
    actions.push({
      label: 'Edit',
      onPress: () => {
        navigation.navigate('PointDetail', { pointId: editPointId });
      },
    });
  }
  if (offersUpgrade) {
    actions.push({
      label: 'Upgrade',
      onPress: () => {
        navigation.navigate('Upgrade');
      },
    });
  }
  if (undoEntry && undoEntry === newestUndoEntry)
    actions.push({ label: 'Undo', onPress: changes.undo });
  return actions;
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: PAGE_PADDING,
    right: PAGE_PADDING,
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: 16,
    paddingRight: 6,
    borderRadius: RADII.row,
    boxShadow: SHADOWS.floating,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130, paddingVertical: 12, paddingRight: 10 },
  action: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 12, justifyContent: 'center' },
});
