import { PlaceholderAd } from '../../../components/PlaceholderAd';
import type { AdSlot } from '../../AdSlot';

/** Contacts no server. An ad vendor's SDK replaces this adapter and nothing else. */
export function createPlaceholderAdSlot(): AdSlot {
  return { load: () => Promise.resolve(), render: () => <PlaceholderAd /> };
}
