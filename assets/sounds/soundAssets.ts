import type { SoundId, SystemSoundId } from '../../src/domain/model/sound';
import alertsStopped from './alerts-stopped.wav';
import bell from './bell.wav';
import doubleChime from './double-chime.wav';
import marimba from './marimba.wav';
import overLimit from './over-limit.wav';
import pulse from './pulse.wav';
import risingTones from './rising-tones.wav';
import sonar from './sonar.wav';

/** Asset ids of the files that `npm run generate:sounds` writes. */
export const SOUND_ASSETS: Readonly<Record<SoundId | SystemSoundId, number>> = {
  'double-chime': doubleChime,
  'rising-tones': risingTones,
  sonar,
  marimba,
  bell,
  pulse,
  'over-limit': overLimit,
  'alerts-stopped': alertsStopped,
};
