export const SAMPLE_RATE_HZ = 22_050;

export interface Overtone {
  /** Multiple of the note's frequency. */
  readonly frequencyRatio: number;
  readonly gain: number;
  /** Time constant of the exponential decay; `Infinity` sustains. */
  readonly decayS: number;
}

export interface Note {
  readonly startS: number;
  readonly durationS: number;
  readonly frequencyHz: number;
  readonly timbre: readonly Overtone[];
  readonly gain?: number;
}

// Every note starts and ends at zero amplitude, because a step in the waveform is heard as a click.
const ATTACK_S = 0.006;
const RELEASE_FRACTION = 0.3;

/** The window of momentary loudness in ITU-R BS.1770. */
const LOUDNESS_WINDOW_S = 0.4;
const TARGET_RMS = 0.28;
const MAX_PEAK = 0.95;

/** Mixes the notes, appends `pauseS` of silence, and scales the result to the common loudness. */
export function synthesizeSound(notes: readonly Note[], pauseS: number): Float64Array {
  const endS = Math.max(...notes.map((note) => note.startS + note.durationS));
  const samples = Float64Array.from({ length: toSampleCount(endS + pauseS) }, (_, index) =>
    notes.reduce((sum, note) => sum + computeAmplitude(note, index / SAMPLE_RATE_HZ), 0),
  );
  return normalizeLoudness(samples);
}

function computeAmplitude(note: Note, soundTimeS: number): number {
  const timeS = soundTimeS - note.startS;
  if (timeS < 0 || timeS > note.durationS) return 0;
  const attack = computeFade(timeS / ATTACK_S);
  const release = computeFade((note.durationS - timeS) / (note.durationS * RELEASE_FRACTION));
  const wave = note.timbre.reduce((sum, { frequencyRatio, gain, decayS }) => {
    const phase = 2 * Math.PI * note.frequencyHz * frequencyRatio * timeS;
    return sum + gain * Math.exp(-timeS / decayS) * Math.sin(phase);
  }, 0);
  return wave * attack * release * (note.gain ?? 1);
}

/** Raised cosine from 0 at `progress` 0 to 1 at `progress` 1 and beyond. */
function computeFade(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, progress))) / 2;
}

function normalizeLoudness(samples: Float64Array): Float64Array {
  const gain = TARGET_RMS / findMaxWindowRms(samples);
  const peak = gain * samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  if (peak > MAX_PEAK) {
    throw new RangeError(`Peak ${peak.toFixed(2)} exceeds ${MAX_PEAK}; increase a decayS`);
  }
  return samples.map((sample) => sample * gain);
}

function findMaxWindowRms(samples: Float64Array): number {
  const windowLength = toSampleCount(LOUDNESS_WINDOW_S);
  let energy = 0;
  let maxEnergy = 0;
  samples.forEach((sample, index) => {
    energy += sample ** 2 - (samples[index - windowLength] ?? 0) ** 2;
    maxEnergy = Math.max(maxEnergy, energy);
  });
  return Math.sqrt(maxEnergy / windowLength);
}

function toSampleCount(durationS: number): number {
  return Math.round(durationS * SAMPLE_RATE_HZ);
}
