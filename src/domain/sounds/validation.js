// Each `get…Error` function returns an error code, or null for a valid value.
import { MAX_SOUND_BYTES, MAX_SOUND_DURATION_SEC } from '../../constants/limits';

// An mp3 or AAC encoder pads a file to whole frames, by about 0.2 s at the lowest sample rate.
const ENCODER_PADDING_SEC = 0.3;

const MIME_TYPES_BY_FORMAT = {
  mp3: ['audio/mpeg', 'audio/mp3', 'audio/x-mp3', 'audio/x-mpeg'],
  m4a: ['audio/mp4', 'audio/m4a', 'audio/x-m4a'],
  wav: ['audio/wav', 'audio/wave', 'audio/x-wav', 'audio/vnd.wave'],
  caf: ['audio/x-caf'],
};
const SOUND_FORMATS = Object.keys(MIME_TYPES_BY_FORMAT);

export function getFormatFromFileName(fileName) {
  return SOUND_FORMATS.find(format => fileName?.toLowerCase().endsWith(`.${format}`)) ?? null;
}

function getFormatFromMimeType(mimeType) {
  const essence = mimeType?.split(';')[0].toLowerCase();
  return SOUND_FORMATS.find(format => MIME_TYPES_BY_FORMAT[format].includes(essence)) ?? null;
}

/** Returns 'mp3', 'm4a', 'wav', 'caf' or null. A document provider may omit `name` and `mimeType`. */
export function getSoundFormat({ name, mimeType, uri }) {
  return (
    getFormatFromFileName(name) ?? getFormatFromMimeType(mimeType) ?? getFormatFromFileName(uri)
  );
}

export function getFormatError(format, canDecodeCaf) {
  if (format === null) {
    return 'unsupportedFormat';
  }
  return format === 'caf' && !canDecodeCaf ? 'cafUnsupported' : null;
}

/** An unknown size (null) is valid here and is checked again on the local copy. */
export function getSizeError(sizeBytes) {
  if (sizeBytes === 0) {
    return 'emptyFile';
  }
  return sizeBytes > MAX_SOUND_BYTES ? 'fileTooLarge' : null;
}

export function getDurationError(durationSec) {
  if (!(durationSec > 0)) {
    return 'undecodableFile';
  }
  return durationSec > MAX_SOUND_DURATION_SEC + ENCODER_PADDING_SEC ? 'soundTooLong' : null;
}
