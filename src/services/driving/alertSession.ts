import { AlertEngine } from '../../domain/alerts/AlertEngine';
import { computeLargestRadiusM } from '../../domain/alerts/alertGeometry';
import { computeSamplingIntervalS, FASTEST_INTERVAL_S } from '../../domain/alerts/sampling';
import { isOverLimit, reachesSpeed } from '../../domain/alerts/speedRules';
import type { Fix } from '../../domain/model/fix';
import { findLocationBlocker } from '../../domain/model/permissions';
import type { DriveState } from '../../store/driveStore';
import type { CoreServices } from '../coreServices';
import type { AlertScope } from '../search/alertScope';
import { createAlertOutput } from './alertOutput';
import type { AudioChannel } from './audioChannel';
import type { LocationFeed } from './locationFeed';
import { publishDriveState } from './publishDriveState';

/** The banner outlasts a red light, but does not cover the screens of a parked driver. */
const PARKED_TIMEOUT_MS = 120_000;
const NO_ALERT = { alert: undefined, alertingPointIds: [] };

/** Connects the location feed, the engine and the output, and publishes to the drive store. */
export interface AlertSession {
  readonly engine: AlertEngine;
  start(): void;
  requestFastSampling(): () => void;
}

export function createAlertSession(
  core: CoreServices,
  scope: AlertScope,
  { feed, channel }: { feed: LocationFeed; channel: AudioChannel },
): AlertSession {
  const { adapters, drive, library, settings } = core;
  const engine = new AlertEngine(library, scope.includesPoint);
  const output = createAlertOutput(core, engine, channel);
  const fastSamplingRequests = new Set<symbol>();
  let lastFastEnoughAt = -Infinity;
  let isSpeechPrepared = false;

  function updateSubscription(): void {
    const { permissions, backgroundStatus } = drive.getState();
    const isPermitted = permissions !== undefined && !findLocationBlocker(permissions);
    const isActive = adapters.lifecycle.isInForeground() || backgroundStatus !== 'off';
    const isSubscribed = feed.getStatus() !== 'off';
    if (isPermitted && isActive && !isSubscribed) {
      feed.start();
    } else if (!(isPermitted && isActive) && isSubscribed) {
      feed.stop();
      output.silence();
    }
    if (!isPermitted) publishDriveState(drive, { fix: undefined });
    evaluateAlerts();
  }

  /** Runs on each fix, and again on the same fix when anything else that it reads has changed. */
  function evaluateAlerts(): void {
    feed.checkSignal();
    const fix = feed.getLiveFix();
    const { minSpeedKmh, batterySaver } = settings.getState();
    const proximity = fix && engine.processFix(fix, minSpeedKmh);
    if (fix && reachesSpeed(fix, minSpeedKmh)) lastFastEnoughAt = fix.at;

    const isFastSampling = fastSamplingRequests.size > 0 && adapters.lifecycle.isInForeground();
    feed.requestIntervalS(
      proximity && !isFastSampling
        ? computeSamplingIntervalS(fix, proximity.distanceToRadiusM, batterySaver)
        : FASTEST_INTERVAL_S,
    );

    const nextPointDistanceM = proximity?.nextPointDistanceM;
    publishDriveState(drive, {
      ...(fix ? describeAlerts(fix) : NO_ALERT),
      fix: fix ?? drive.getState().fix,
      gpsStatus: feed.getStatus(),
      nextPointDistanceM: Number.isFinite(nextPointDistanceM) ? nextPointDistanceM : undefined,
      radarRangeM: computeLargestRadiusM(library.getState().categories, fix?.speedMps),
    });
    output.update();
  }

  function describeAlerts(fix: Fix): Pick<DriveState, 'alert' | 'alertingPointIds'> {
    const cue = engine.getCue(drive.getState().isMuted);
    if (!cue || fix.at - lastFastEnoughAt > PARKED_TIMEOUT_MS) return NO_ALERT;
    const { point, category, distanceM } = cue.nearest;
    const alert = {
      point,
      category,
      distanceM,
      otherCount: cue.alertingPointIds.length - 1,
      isOverLimit: isOverLimit(fix, point, settings.getState().overLimitToleranceKmh),
    };
    return { alert, alertingPointIds: cue.alertingPointIds };
  }

  function prepareSpeech(): void {
    if (isSpeechPrepared || !library.getState().categories.some(({ speak }) => speak)) return;
    isSpeechPrepared = true;
    adapters.speech.prepare();
  }

  return {
    engine,

    start() {
      feed.subscribe(evaluateAlerts);
      channel.subscribeToProgress(feed.checkSignal);
      settings.subscribe(evaluateAlerts);
      library.subscribe(evaluateAlerts);
      library.subscribe(prepareSpeech);
      adapters.lifecycle.subscribe(updateSubscription);
      drive.subscribe((state, previous) => {
        const hasChanged =
          state.permissions !== previous.permissions ||
          state.backgroundStatus !== previous.backgroundStatus ||
          state.isMuted !== previous.isMuted;
        if (hasChanged) updateSubscription();
      });
      prepareSpeech();
      updateSubscription();
    },

    requestFastSampling() {
      const request = Symbol('fastSampling');
      fastSamplingRequests.add(request);
      evaluateAlerts();
      return () => {
        if (fastSamplingRequests.delete(request)) evaluateAlerts();
      };
    },
  };
}
