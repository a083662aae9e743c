/** Sounds that a category can use. The ids are stored, so an entry is never removed. */
export const SOUND_IDS = [
  'double-chime',
  'rising-tones',
  'sonar',
  'marimba',
  'bell',
  'pulse',
] as const;
export type SoundId = (typeof SOUND_IDS)[number];

/** Sounds with a fixed meaning, which no category can use. */
export type SystemSoundId = 'over-limit' | 'alerts-stopped';

export const SOUND_NAMES: Readonly<Record<SoundId, string>> = {
  'double-chime': 'Double chime',
  'rising-tones': 'Rising tones',
  sonar: 'Sonar',
  marimba: 'Marimba',
  bell: 'Bell',
  pulse: 'Pulse',
};
