import { formatSpokenAlert } from '../../domain/alerts/alertText';
import type { Category } from '../../domain/model/category';
import type { CoreServices } from '../coreServices';
import { getCategorySound, type AudioChannel, type Playback } from './audioChannel';

/**
 * Plays the alert of `category` once, even when it is muted, and returns a function that stops it.
 * A preview never interrupts a real alert, and a real alert replaces it.
 */
export function previewAlert(
  { adapters, settings }: CoreServices,
  channel: AudioChannel,
  category: Category,
): () => void {
  const playback: Playback = { kind: 'preview' };

  function speakSample(): void {
    const sample = { point: { name: '' }, category, distanceM: category.radiusM };
    channel.speak(playback, formatSpokenAlert(sample, settings.getState().units));
  }

  const currentKind = channel.getPlayback()?.kind;
  if (currentKind === undefined || currentKind === 'preview') {
    if (category.vibrate) adapters.vibrator.vibrateForAlert();
    channel.play(playback, getCategorySound(category), category.speak ? speakSample : undefined);
  }
  return () => {
    if (channel.getPlayback() === playback) channel.stop();
  };
}
