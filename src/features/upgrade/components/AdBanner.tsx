import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices, useSetting } from '../../../components/hooks/useServices';

/** A later ad is discarded, because it would move the controls under the user's finger. */
export const AD_TIMEOUT_MS = 3000;

/** Takes no space on the full tier, or until an ad has loaded in time. */
export function AdBanner(): ReactElement | null {
  return useSetting('tier') === 'free' ? <FreeTierBanner /> : null;
}

function FreeTierBanner(): ReactElement | null {
  const { adSlot, clock } = useServices().adapters;
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    let isMounted = true;
    const deadline = clock.now() + AD_TIMEOUT_MS;
    adSlot.load().then(
      () => {
        if (isMounted && clock.now() <= deadline) setIsLoaded(true);
      },
      // A refused ad leaves the slot collapsed.
      () => undefined,
    );
    return () => {
      isMounted = false;
    };
  }, [adSlot, clock]);

  return isLoaded ? <View style={styles.slot}>{adSlot.render()}</View> : null;
}

const styles = StyleSheet.create({
  slot: { height: 56, overflow: 'hidden' },
});
