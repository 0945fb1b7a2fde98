import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { actOnDevice, readStoredRecords } from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';
import {
  addAudioFile,
  getStoredFileName,
  renderSoundLibrary,
  SHORT_MP3,
} from '../../support/soundSteps';

const ELEVEN_MEGABYTES = 11 * 1024 * 1024;
const createPendingPromise = () => new Promise(() => {});
const getStoredNames = ({ adapters }) => readStoredRecords(adapters).sounds.map(({ name }) => name);

function expectNothingStored({ adapters }) {
  expect(readStoredRecords(adapters).sounds).toEqual([]);
  expect(adapters.soundFiles.controls.getFileUris()).toEqual([]);
}

test('an imported file is listed with its name and duration', async () => {
  await addAudioFile(await renderSoundLibrary(), SHORT_MP3);

  expect(screen.getByText('School bell')).toBeVisible();
  expect(screen.getByText('12 s')).toBeVisible();
});

test('the record holds a generated file name and no path', async () => {
  const app = await renderSoundLibrary();
  await addAudioFile(app, SHORT_MP3);

  const [sound] = readStoredRecords(app.adapters).sounds;
  expect(sound).toEqual({
    id: sound.id,
    name: 'School bell',
    fileUri: getStoredFileName(sound.id),
    durationSec: 12,
    sizeBytes: 192000,
    kind: 'imported',
    createdAt: '2027-01-10T10:00:00.000Z',
  });
});

test.each([
  ['an upper-case extension', { name: 'BELL.WAV' }, 'BELL'],
  ['spaces, accents and emoji', { name: 'Réveil de Zoë 🎵.m4a' }, 'Réveil de Zoë 🎵'],
  ['a name over 60 characters', { name: `${'x'.repeat(80)}.mp3` }, 'x'.repeat(60)],
  ['no name', { name: null, mimeType: 'audio/mpeg' }, 'Untitled sound'],
  ['no reported size', { isSizeReported: false }, 'School bell'],
  ['30 seconds and encoder padding', { durationSec: 30.041 }, 'School bell'],
])('a file with %s is imported', async (_, fields, expectedName) => {
  const app = await renderSoundLibrary();
  await addAudioFile(app, { ...SHORT_MP3, ...fields });

  expect(getStoredNames(app)).toEqual([expectedName]);
});

test('two files of one name are both kept', async () => {
  const app = await renderSoundLibrary();
  await addAudioFile(app, SHORT_MP3);
  await addAudioFile(app, SHORT_MP3);

  expect(getStoredNames(app)).toEqual(['School bell', 'School bell (2)']);
  expect(app.adapters.soundFiles.controls.getFileUris()).toHaveLength(2);
});

test('a caf file is imported on iOS and explained on Android', async () => {
  await addAudioFile(await renderSoundLibrary(), { ...SHORT_MP3, name: 'Gong.caf' });

  const expectedText = Platform.select({ ios: 'Gong', android: /^Android can't play caf files/ });
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a cancelled picker shows no error and stores nothing', async () => {
  const app = await renderSoundLibrary();
  await addAudioFile(app, null);

  expect(screen.queryByRole('alert')).toBeNull();
  expectNothingStored(app);
});

test.each([
  ['too long', { durationSec: 45 }, 'Sound must be 30 seconds or less'],
  ['empty', { sizeBytes: 0 }, /^This file is empty/],
  ['empty, of unreported size,', { sizeBytes: 0, isSizeReported: false }, /^This file is empty/],
  ['corrupt', { durationSec: null }, /^This file can't be played/],
  ['oversized', { sizeBytes: ELEVEN_MEGABYTES }, 'Sound must be 10 MB or less'],
  ['unsupported', { name: 'Song.ogg', mimeType: 'audio/ogg' }, /^This kind of file isn't/],
])('a file that is %s is explained and not stored', async (_, fields, expectedMessage) => {
  const app = await renderSoundLibrary();
  await addAudioFile(app, { ...SHORT_MP3, ...fields });

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expectNothingStored(app);
});

test.each([true, false])(
  'an oversized file is never decoded (isSizeReported=%s)',
  async isSizeReported => {
    const app = await renderSoundLibrary();
    const readDuration = jest.spyOn(app.adapters.audioPlayer, 'readDuration');
    await addAudioFile(app, { ...SHORT_MP3, sizeBytes: ELEVEN_MEGABYTES, isSizeReported });

    expect(screen.getByText('Sound must be 10 MB or less')).toBeVisible();
    expect(readDuration).not.toHaveBeenCalled();
  },
);

const failMethod = methodName => adapters =>
  jest.spyOn(adapters.soundFiles, methodName).mockRejectedValue(new Error('Native failure'));

test.each([
  ['a full disk', ({ soundFiles }) => soundFiles.controls.setDiskFull(true), /out of space/],
  [
    'a failed record write',
    ({ keyValueStorage }) => keyValueStorage.controls.setFailure('write'),
    /^Couldn't save/,
  ],
  ['a failed picker', failMethod('pickFile'), /^Couldn't open your files/],
  ['a failed transcode', failMethod('storeFile'), /^Couldn't add this file/],
])('%s is explained and leaves nothing behind', async (_, injectFailure, expectedMessage) => {
  const app = await renderSoundLibrary();
  injectFailure(app.adapters);
  await addAudioFile(app, SHORT_MP3);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expectNothingStored(app);
});

test('the next import clears the previous error', async () => {
  const app = await renderSoundLibrary();
  await addAudioFile(app, { ...SHORT_MP3, durationSec: 45 });
  await addAudioFile(app, SHORT_MP3);

  expect(screen.queryByText('Sound must be 30 seconds or less')).toBeNull();
});

test('a second import cannot start while a file is being copied', async () => {
  const app = await renderSoundLibrary();
  jest.spyOn(app.adapters.soundFiles, 'stageFile').mockImplementation(createPendingPromise);
  await addAudioFile(app, SHORT_MP3);

  expect(screen.getByRole('button', { name: 'Adding…' })).toBeDisabled();
});

test.each([
  ['decoding', 'audioPlayer', 'readDuration'],
  ['the record write', 'keyValueStorage', 'setItem'],
])('a process death during %s leaves nothing behind', async (_, adapterName, methodName) => {
  const app = await renderSoundLibrary();
  const spy = jest.spyOn(app.adapters[adapterName], methodName);
  spy.mockImplementation(createPendingPromise);
  await addAudioFile(app, SHORT_MP3);
  expect(app.adapters.soundFiles.controls.getFileUris()).toHaveLength(1);
  spy.mockRestore();
  // A dead process runs no `finally` block, but a cancelled saga does.
  jest.spyOn(app.adapters.soundFiles, 'clearStagedFiles').mockResolvedValueOnce();

  expectNothingStored(await app.restart());
});

test('returning from the picker does not remove the file that is being imported', async () => {
  const app = await renderSoundLibrary();
  const { audioPlayer, soundFiles } = app.adapters;
  let resolveDuration;
  const duration = new Promise(resolve => {
    resolveDuration = resolve;
  });
  jest.spyOn(audioPlayer, 'readDuration').mockReturnValue(duration);
  await addAudioFile(app, SHORT_MP3);
  await app.moveToForeground();
  await actOnDevice(() => resolveDuration(12));
  await pressButton('Preview School bell');

  expect([audioPlayer.controls.getPlayingFileName()]).toEqual(await soundFiles.listFileNames());
});
