import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { encodeWav } from './sounds/encodeWav';
import { SOUND_NOTES } from './sounds/soundNotes';
import { SAMPLE_RATE_HZ, synthesizeSound } from './sounds/synthesis';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');

/** Separates the repetitions of a looping sound. */
const PAUSE_S = 0.35;

/** The silent clip holds the ducking during speech, so its length is the timeout of an utterance. */
const SILENCE_DURATION_S = 10;
const SILENCE_SAMPLE_RATE_HZ = 8000;

function writeSound(name: string, samples: Float64Array, sampleRateHz: number): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(samples, sampleRateHz));
}

for (const [soundId, notes] of Object.entries(SOUND_NOTES)) {
  writeSound(soundId, synthesizeSound(notes, PAUSE_S), SAMPLE_RATE_HZ);
}
writeSound(
  'silence',
  new Float64Array(SILENCE_DURATION_S * SILENCE_SAMPLE_RATE_HZ),
  SILENCE_SAMPLE_RATE_HZ,
);
