// What the sagas rely on in the soundFiles and audioPlayer adapters.
import { Platform } from 'react-native';
import { SYSTEM_SOUNDS } from '../../src/constants/systemSounds';

export const MP3_FILE = {
  name: 'Café 100% #1 🎵.MP3',
  mimeType: 'audio/mpeg',
  sizeBytes: 192000,
  durationSec: 12,
};
export const FILE_KEY = { id: 'c0000000-0000-4000-8000-000000000001', format: 'mp3' };

/** Runs the timers that `promise` waits for and returns it. */
export async function runTimersFor(promise) {
  await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return promise;
}

export async function stagePickedFile({ soundFiles, controls }, file) {
  controls.setNextPick(file);
  const { uri } = await soundFiles.pickFile();
  return soundFiles.stageFile({ pickedUri: uri, ...FILE_KEY });
}

/** `createDriver()` returns `{ soundFiles, audioPlayer, controls }` for a fresh device. */
export function describeSoundContract(name, createDriver) {
  let driver, soundFiles, audioPlayer, controls;
  const getToneUri = fileName => soundFiles.getUri({ kind: 'system', fileName });

  async function storePickedFile() {
    await stagePickedFile(driver, MP3_FILE);
    return soundFiles.storeFile(FILE_KEY);
  }

  describe(`${name} sound adapters`, () => {
    beforeEach(() => {
      jest.useFakeTimers();
      driver = createDriver();
      ({ soundFiles, audioPlayer, controls } = driver);
    });

    test('only iOS decodes caf', () => {
      expect(soundFiles.canDecodeCaf).toBe(Platform.OS === 'ios');
    });

    test('a cancelled pick resolves to null', async () => {
      expect(await soundFiles.pickFile()).toBeNull();
    });

    test('a pick describes the file', async () => {
      controls.setNextPick(MP3_FILE);
      expect(await soundFiles.pickFile()).toEqual({
        uri: expect.any(String),
        name: MP3_FILE.name,
        mimeType: 'audio/mpeg',
        sizeBytes: 192000,
      });
    });

    test('a pick reports unknown metadata as null', async () => {
      controls.setNextPick({ sizeBytes: 192000, isSizeReported: false });
      const expected = { name: null, mimeType: null, sizeBytes: null };
      expect(await soundFiles.pickFile()).toMatchObject(expected);
    });

    test('staging measures a size that the picker did not report', async () => {
      const { sizeBytes } = await stagePickedFile(driver, { ...MP3_FILE, isSizeReported: false });
      expect(sizeBytes).toBe(192000);
    });

    test('the player reads the duration of a staged file', async () => {
      const { uri } = await stagePickedFile(driver, MP3_FILE);
      expect(await runTimersFor(audioPlayer.readDuration(uri))).toBe(12);
    });

    test('the duration of a corrupt file rejects', async () => {
      const { uri } = await stagePickedFile(driver, { ...MP3_FILE, durationSec: null });
      await expect(runTimersFor(audioPlayer.readDuration(uri))).rejects.toThrow('Cannot decode');
    });

    test('staging on a full disk rejects with DISK_FULL', async () => {
      controls.setDiskFull(true);
      await expect(stagePickedFile(driver, MP3_FILE)).rejects.toMatchObject({ code: 'DISK_FULL' });
    });

    test('clearing the staged files leaves no file of an unfinished import', async () => {
      await stagePickedFile(driver, MP3_FILE);
      await soundFiles.clearStagedFiles();
      expect(controls.getFileUris()).toEqual([]);
    });

    test('a stored file has a generated name in the format that the alarm plays', async () => {
      const extension = Platform.OS === 'ios' ? 'caf' : 'mp3';
      expect(await storePickedFile()).toBe(`${FILE_KEY.id}.${extension}`);
    });

    test('a stored file outlasts the staged files', async () => {
      const fileName = await storePickedFile();
      await soundFiles.clearStagedFiles();
      expect(await soundFiles.listFileNames()).toEqual([fileName]);
    });

    test('a fresh install lists no files', async () => {
      expect(await soundFiles.listFileNames()).toEqual([]);
    });

    test('removing a file twice is not an error', async () => {
      const fileName = await storePickedFile();
      await soundFiles.removeFile(fileName);
      await soundFiles.removeFile(fileName);
      expect(await soundFiles.listFileNames()).toEqual([]);
    });

    test('a stored file plays until its end', async () => {
      const fileName = await storePickedFile();
      const playback = audioPlayer.play(soundFiles.getUri({ kind: 'imported', fileName }));
      await jest.advanceTimersByTimeAsync(11000);
      expect(controls.getPlayingFileName()).toBe(fileName);
      await runTimersFor(playback);
      expect(controls.getPlayingFileName()).toBeNull();
    });

    test.each(SYSTEM_SOUNDS)('the tone $id plays', async ({ fileUri }) => {
      audioPlayer.play(getToneUri(fileUri));
      await jest.advanceTimersByTimeAsync(1000);
      expect(controls.getPlayingFileName()).toBe(fileUri);
    });

    test('playing a missing file rejects', async () => {
      const uri = soundFiles.getUri({ kind: 'imported', fileName: 'missing.mp3' });
      await expect(runTimersFor(audioPlayer.play(uri))).rejects.toThrow('Cannot decode');
    });

    test('a second playback replaces the first', async () => {
      const firstPlayback = audioPlayer.play(getToneUri('chime.wav'));
      await jest.advanceTimersByTimeAsync(1000);
      audioPlayer.play(getToneUri('harp.wav'));
      await firstPlayback;
      await jest.advanceTimersByTimeAsync(1000);
      expect(controls.getPlayingFileName()).toBe('harp.wav');
    });

    test.each([
      ['before the file has loaded', () => {}],
      ['during playback', () => jest.advanceTimersByTimeAsync(1000)],
    ])('stop ends a playback %s', async (_, waitForMoment) => {
      const playback = audioPlayer.play(getToneUri('chime.wav'));
      await waitForMoment();
      audioPlayer.stop();
      await playback;
      expect(controls.getPlayingFileName()).toBeNull();
    });
  });
}
