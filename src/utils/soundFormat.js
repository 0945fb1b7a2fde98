import { i18n } from '../localization/i18n';

/** Formats the duration of an imported sound, which is at most 30 seconds, as '12 s'. */
export function formatSoundDuration(durationSec) {
  return i18n.t('common.span.seconds', { count: Math.max(1, Math.round(durationSec)) });
}

/** Returns the key of the text for a sound request's error code, which may be a general one. */
export function getSoundErrorKey(errorCode) {
  const soundKey = `sounds.errors.${errorCode}`;
  return i18n.exists(soundKey) ? soundKey : `common.errors.${errorCode}`;
}
