import { isMoving } from '../../domain/alerts/speedRules';
import type { CoreServices } from '../coreServices';

const STANDSTILL_TIMEOUT_MS = 30 * 60_000;

/** Clears the one-tap mute after 30 minutes without movement, so the next trip is not silent. */
export function startMuteExpiry({ adapters: { clock, lifecycle }, drive }: CoreServices): void {
  let expiresAt = Infinity;

  function clearExpiredMute(): void {
    if (drive.getState().isMuted && clock.now() >= expiresAt) drive.setState({ isMuted: false });
  }

  lifecycle.subscribe(clearExpiredMute);
  drive.subscribe(({ fix, isMuted }, previous) => {
    if (isMuted && !previous.isMuted) expiresAt = clock.now() + STANDSTILL_TIMEOUT_MS;
    if (!fix || fix === previous.fix) return;
    clearExpiredMute();
    if (isMoving(fix)) expiresAt = clock.now() + STANDSTILL_TIMEOUT_MS;
  });
}
