export const DEFAULT_SOUND_ID = 'chime';

// An iOS notification plays its sound once and accepts less than 30 seconds.
export const TONE_DURATION_SEC = 24;

// The tone generator writes one file for each id. The names are under `sounds.tones`.
export const SYSTEM_SOUNDS = ['chime', 'beacon', 'marimba', 'pulse', 'sunrise', 'harp'].map(id => ({
  id,
  kind: 'system',
  fileUri: `${id}.wav`,
  durationSec: TONE_DURATION_SEC,
}));
