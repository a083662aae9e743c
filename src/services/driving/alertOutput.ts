import type { AlertCue } from '../../domain/alerts/alertCue';
import type { AlertEngine } from '../../domain/alerts/AlertEngine';
import { formatAlertNotification, formatSpokenAlert } from '../../domain/alerts/alertText';
import type { PointState } from '../../domain/alerts/pointState';
import { reachesSpeed } from '../../domain/alerts/speedRules';
import type { CoreServices } from '../coreServices';
import { getCategorySound, type AudioChannel, type Sound } from './audioChannel';

/** An utterance that could not start within this time of its sound's start is dropped. */
const SPEECH_DEADLINE_MS = 6000;
const OVER_LIMIT_SOUND: Sound = { soundId: 'over-limit', playbackRate: 1 };

/** Turns the engine's cue into, in this order: sound, speech, over-limit tone, loop. */
export interface AlertOutput {
  /** Starts or stops whatever the engine and the drive store now call for. */
  update(): void;
  /** Also cuts off a sound that would otherwise play to its end. */
  silence(): void;
}

export function createAlertOutput(
  { adapters, drive, settings }: CoreServices,
  engine: AlertEngine,
  channel: AudioChannel,
): AlertOutput {
  const { clock, lifecycle, notifier, vibrator } = adapters;
  let pendingSpeech: { pointId: string; deadlineAt: number } | undefined;
  let overLimitPointId: string | undefined;
  let isNotificationShown = false;

  function update(): void {
    const { alert, fix, isMuted } = drive.getState();
    const cue = alert && engine.getCue(isMuted);
    const isFastEnough = fix !== undefined && reachesSpeed(fix, settings.getState().minSpeedKmh);
    // The point that may speak and loop: it has sounded, and is neither passed nor muted.
    const soundedState =
      cue?.isAudible && cue.announced?.phase === 'alerting' ? cue.announced : undefined;

    if (!cue) clearAlert();
    stopObsoletePlayback(soundedState, isFastEnough);
    const playbackKind = channel.getPlayback()?.kind;
    if (!cue || !isFastEnough || playbackKind === 'alert') return;

    if (!cue.announced) announceCue(cue);
    else if (soundedState && (!playbackKind || playbackKind === 'loop'))
      continueAlert(soundedState);
  }

  function stopObsoletePlayback(soundedState: PointState | undefined, isFastEnough: boolean): void {
    const playback = channel.getPlayback();
    if (!playback) return;
    const isForSoundedPoint =
      soundedState !== undefined && playback.pointId === soundedState.point.id;
    const isObsolete = {
      alert: drive.getState().isMuted || isCategoryMuted(playback.pointId),
      speech: !isForSoundedPoint,
      loop: !isForSoundedPoint || !soundedState.category.loop || !isFastEnough,
      preview: false,
      notice: false,
    }[playback.kind];
    if (isObsolete) channel.stop();
  }

  function isCategoryMuted(pointId: string | undefined): boolean {
    return engine.getStates().some(({ point, category }) => point.id === pointId && category.mute);
  }

  function announceCue(cue: AlertCue): void {
    const { point, category } = cue.nearest;
    engine.recordAnnouncement(cue);
    if (category.vibrate) vibrator.vibrateForAlert();
    if (!lifecycle.isInForeground()) {
      isNotificationShown = true;
      void notifier.show('alert', formatAlertNotification(cue.nearest, settings.getState().units));
    }
    if (!cue.isAudible) return;

    const deadlineAt = clock.now() + SPEECH_DEADLINE_MS;
    pendingSpeech = category.speak ? { pointId: point.id, deadlineAt } : undefined;
    if (category.loop && !category.speak && !isOverLimitToneDue(point.id)) startLoop(cue.nearest);
    else channel.play({ kind: 'alert', pointId: point.id }, getCategorySound(category), update);
  }

  function continueAlert(state: PointState): void {
    const pointId = state.point.id;
    const isSpeechDue =
      pendingSpeech?.pointId === pointId && clock.now() <= pendingSpeech.deadlineAt;
    pendingSpeech = undefined;
    if (isSpeechDue) {
      const text = formatSpokenAlert(state, settings.getState().units);
      channel.speak({ kind: 'speech', pointId }, text, update);
    } else if (isOverLimitToneDue(pointId)) {
      overLimitPointId = pointId;
      channel.play({ kind: 'alert', pointId }, OVER_LIMIT_SOUND, update);
    } else if (state.category.loop && !channel.getPlayback()) {
      startLoop(state);
    }
  }

  function isOverLimitToneDue(pointId: string): boolean {
    const isOverLimit = drive.getState().alert?.isOverLimit === true;
    return isOverLimit && settings.getState().overLimitTone && overLimitPointId !== pointId;
  }

  /** A loop ends by itself only on a player error; the next fix then retries it. */
  function startLoop({ point, category }: PointState): void {
    channel.play({ kind: 'loop', pointId: point.id }, getCategorySound(category));
  }

  function clearAlert(): void {
    pendingSpeech = undefined;
    overLimitPointId = undefined;
    if (isNotificationShown) void notifier.dismiss('alert');
    isNotificationShown = false;
  }

  return {
    update,
    silence() {
      clearAlert();
      if (channel.getPlayback()?.kind !== 'notice') channel.stop();
    },
  };
}
