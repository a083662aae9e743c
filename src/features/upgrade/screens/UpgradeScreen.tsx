import type { ReactElement } from 'react';
import { useSetting } from '../../../components/hooks/useServices';
import { FullTierSummary } from '../components/FullTierSummary';
import { UpgradeOffer } from '../components/UpgradeOffer';

export function UpgradeScreen(): ReactElement {
  return useSetting('tier') === 'full' ? <FullTierSummary /> : <UpgradeOffer />;
}
