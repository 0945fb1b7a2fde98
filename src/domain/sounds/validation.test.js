import { getDurationError, getFormatError, getSizeError, getSoundFormat } from './validation';

const TEN_MEGABYTES = 10 * 1024 * 1024;

test.each([
  [{ name: 'Song.MP3' }, 'mp3'],
  [{ name: 'memo.v2.M4a', mimeType: 'application/octet-stream' }, 'm4a'],
  [{ name: null, mimeType: 'audio/x-wav' }, 'wav'],
  [{ name: 'Mr. Smith', mimeType: 'Audio/MP4; codecs=mp4a.40.2' }, 'm4a'],
  [{ name: null, mimeType: null, uri: 'file:///tmp/bell.caf' }, 'caf'],
  [{ name: 'song.mp3.ogg', mimeType: 'audio/ogg' }, null],
  [{ name: 'mp3' }, null],
  [{ name: null, mimeType: null, uri: 'content://documents/7' }, null],
])('the format of %j is %s', (file, expectedFormat) => {
  expect(getSoundFormat(file)).toBe(expectedFormat);
});

test.each([
  ['mp3', false, null],
  ['caf', true, null],
  ['caf', false, 'cafUnsupported'],
  [null, true, 'unsupportedFormat'],
])('format %s with canDecodeCaf=%s gives %s', (format, canDecodeCaf, expectedError) => {
  expect(getFormatError(format, canDecodeCaf)).toBe(expectedError);
});

test.each([
  [null, null],
  [0, 'emptyFile'],
  [TEN_MEGABYTES, null],
  [TEN_MEGABYTES + 1, 'fileTooLarge'],
])('a size of %s bytes gives %s', (sizeBytes, expectedError) => {
  expect(getSizeError(sizeBytes)).toBe(expectedError);
});

test.each([
  [0.2, null],
  [30, null],
  [30.24, null],
  [30.5, 'soundTooLong'],
  [Infinity, 'soundTooLong'],
  [0, 'undecodableFile'],
  [NaN, 'undecodableFile'],
])('a duration of %s seconds gives %s', (durationSec, expectedError) => {
  expect(getDurationError(durationSec)).toBe(expectedError);
});
