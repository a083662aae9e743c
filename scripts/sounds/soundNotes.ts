import type { SoundId, SystemSoundId } from '../../src/domain/model/sound';
import type { Note, Overtone } from './synthesis';

// Road noise lies mostly below 1 kHz and a phone speaker is weak there, so every pitch is above it.
const PITCH_HZ = {
  C6: 1046.5,
  D6: 1174.7,
  E6: 1318.5,
  F6: 1396.9,
  G6: 1568,
  A6: 1760,
  C7: 2093,
  E7: 2637,
} as const;

const CHIME: readonly Overtone[] = [
  { frequencyRatio: 1, gain: 1, decayS: 0.3 },
  { frequencyRatio: 2, gain: 0.25, decayS: 0.15 },
];

const FLUTE: readonly Overtone[] = [
  { frequencyRatio: 1, gain: 1, decayS: Infinity },
  { frequencyRatio: 2, gain: 0.2, decayS: Infinity },
];

const REED: readonly Overtone[] = [
  { frequencyRatio: 1, gain: 1, decayS: Infinity },
  { frequencyRatio: 3, gain: 0.3, decayS: Infinity },
];

/** Two components a few hertz apart beat against each other. */
const PING: readonly Overtone[] = [
  { frequencyRatio: 1, gain: 1, decayS: 0.3 },
  { frequencyRatio: 1.009, gain: 0.15, decayS: 0.5 },
];

const WOODEN_BAR: readonly Overtone[] = [
  { frequencyRatio: 1, gain: 1, decayS: 0.1 },
  { frequencyRatio: 3.9, gain: 0.15, decayS: 0.02 },
];

const BELL: readonly Overtone[] = [
  { frequencyRatio: 1, gain: 1, decayS: 0.7 },
  { frequencyRatio: 2.01, gain: 0.4, decayS: 0.45 },
  { frequencyRatio: 2.76, gain: 0.3, decayS: 0.3 },
];

/** Returns one note per frequency, `stepS` apart. */
function createSequence(
  frequenciesHz: readonly number[],
  stepS: number,
  note: Pick<Note, 'durationS' | 'timbre'>,
): Note[] {
  return frequenciesHz.map((frequencyHz, index) => ({
    ...note,
    frequencyHz,
    startS: index * stepS,
  }));
}

const { C6, D6, E6, F6, G6, A6, C7, E7 } = PITCH_HZ;

/** Each sound differs from the others in both rhythm and timbre. */
export const SOUND_NOTES: Readonly<Record<SoundId | SystemSoundId, readonly Note[]>> = {
  'double-chime': createSequence([A6, F6], 0.26, { durationS: 0.75, timbre: CHIME }),
  'rising-tones': createSequence([C6, E6, G6], 0.2, { durationS: 0.19, timbre: FLUTE }),
  sonar: [
    { startS: 0, durationS: 0.8, frequencyHz: G6, timbre: PING },
    { startS: 0.5, durationS: 0.7, frequencyHz: G6, timbre: PING, gain: 0.3 },
  ],
  marimba: createSequence([C6, G6, E6, C7], 0.125, { durationS: 0.35, timbre: WOODEN_BAR }),
  bell: [{ startS: 0, durationS: 1.3, frequencyHz: D6, timbre: BELL }],
  pulse: createSequence([A6, A6, A6, A6], 0.16, { durationS: 0.09, timbre: FLUTE }),
  'over-limit': createSequence([E7, C7, E7, C7, E7, C7], 0.085, {
    durationS: 0.085,
    timbre: CHIME,
  }),
  'alerts-stopped': createSequence([G6, E6, C6], 0.32, { durationS: 0.3, timbre: REED }),
};
