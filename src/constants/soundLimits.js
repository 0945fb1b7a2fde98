export const MAX_SOUND_BYTES = 10 * 1024 * 1024;
export const MAX_SOUND_DURATION_SEC = 30;
// Counts code points.
export const MAX_SOUND_NAME_LENGTH = 60;
