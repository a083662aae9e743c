import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { useLibrary, useServices } from '../../../components/hooks/useServices';
import { StackScreen } from '../../../components/StackScreen';
import { formatCount } from '../../../domain/text/format';
import type { PurchaseOutcome } from '../../../platform/Billing';
import { useFullTierPrice } from '../hooks/useFullTierPrice';
import { PurchaseNotice } from './PurchaseNotice';
import { TierComparison } from './TierComparison';
import { UpgradeHero } from './UpgradeHero';

/** The Upgrade screen on the free tier. */
export function UpgradeOffer(): ReactElement {
  const { entitlement } = useServices();
  const activity = useStore(entitlement, (state) => state.activity);
  const pointCount = useLibrary((state) => state.pointCount);
  const { priceState, reloadPrice } = useFullTierPrice();
  const [outcome, setOutcome] = useState<PurchaseOutcome>();

  async function buyFullTier(): Promise<void> {
    setOutcome(undefined);
    setOutcome(await entitlement.purchase());
  }

  const footer = (
    <>
      <ScrollView aria-live="polite" style={styles.notice}>
        <PurchaseNotice
          outcome={outcome}
          isPriceUnavailable={priceState.status === 'unavailable'}
        />
      </ScrollView>
      {priceState.status === 'ready' ? (
        <ActionButton
          label={`Buy for ${priceState.price}`}
          isBusy={activity === 'purchasing'}
          isDisabled={activity === 'restoring'}
          onPress={() => void buyFullTier()}
        />
      ) : (
        <ActionButton
          label={priceState.status === 'loading' ? 'Getting the price' : 'Try again'}
          icon="refresh"
          isBusy={priceState.status === 'loading'}
          onPress={reloadPrice}
        />
      )}
      <ActionButton
        label="Restore purchase"
        variant="text"
        isBusy={activity === 'restoring'}
        isDisabled={activity === 'purchasing'}
        onPress={() => void entitlement.restore()}
      />
    </>
  );

  return (
    <StackScreen title="Upgrade" footer={footer}>
      <UpgradeHero
        icon="radar"
        title="Get the full version"
        message={'Keep every point for every drive.\nPay once, with no subscription.'}
      />
      <TierComparison />
      {pointCount > 0 && (
        <AppText variant="caption" color="secondaryText" style={styles.footnote}>
          Upgrading saves the {formatCount(pointCount, 'point')} that you have now.
        </AppText>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // With large text on a small phone, the notice scrolls and the buttons stay on the screen.
  notice: { flexGrow: 0, maxHeight: 200 },
  footnote: { textAlign: 'center' },
});
