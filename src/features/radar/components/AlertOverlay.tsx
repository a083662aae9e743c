import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDrive } from '../../../components/hooks/useServices';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { ActiveAlert } from '../../../store/driveStore';
import { MIN_TARGET_SIZE } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';
import { AlertBanner } from './AlertBanner';

/** Shows the alert banner above whichever screen is open. */
export function AlertOverlay(): ReactElement | null {
  const alert = useDrive((state) => state.alert);
  // The key gives each point its own dismissed state.
  return alert ? <DismissibleBanner key={alert.point.id} alert={alert} /> : null;
}

/** The banner covers the screen's header, so it can be hidden; the sound is unaffected. */
function DismissibleBanner({ alert }: { readonly alert: ActiveAlert }): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <View style={[styles.overlay, { top: insets.top + 6 }]}>
      <AlertBanner alert={alert}>
        <Touchable label="Hide alert" onPress={() => setIsDismissed(true)} style={styles.dismiss}>
          <Icon name="close" color={colors.onColor} />
        </Touchable>
      </AlertBanner>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 10, right: 10 },
  dismiss: {
    width: MIN_TARGET_SIZE,
    alignSelf: 'stretch',
    marginHorizontal: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
