import type { ReactElement } from 'react';
import { useIsOnline } from '../../../components/hooks/useIsOnline';
import { Notice } from '../../../components/Notice';
import type { PurchaseOutcome } from '../../../platform/Billing';

interface PurchaseNoticeProps {
  readonly outcome: PurchaseOutcome | undefined;
  readonly isPriceUnavailable: boolean;
}

/** Says why the user is still on the free tier, or nothing. */
export function PurchaseNotice({
  outcome,
  isPriceUnavailable,
}: PurchaseNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (outcome === 'pending') {
    return (
      <Notice
        tone="accent"
        icon="clock-outline"
        title="Waiting for your payment"
        message="The full version unlocks by itself once the store approves it. Until then, your points are not saved."
      />
    );
  }
  if (isPriceUnavailable) {
    return (
      <Notice
        tone="warning"
        icon={isOnline ? 'store-alert-outline' : 'cloud-off-outline'}
        title={isOnline ? 'The store is not answering' : 'You are offline'}
        message={
          isOnline
            ? 'Check that you are signed in to the store, then try again.'
            : 'Connect to see the price and buy.'
        }
      />
    );
  }
  if (outcome === 'unavailable') {
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title="The purchase did not go through"
        message="Check your connection and try again. If you were charged, choose Restore purchase."
      />
    );
  }
  if (outcome === 'cancelled') {
    return (
      <Notice
        tone="accent"
        icon="information-outline"
        title="Purchase cancelled"
        message="You have not been charged."
      />
    );
  }
  return null;
}
