import { NativeModules, Platform } from 'react-native';
import { createFakeAdapters } from '../../dev/adapters/createFakeAdapters';
import { AlarmSystem } from '../../modules/alarm-system';
import { installFakeSoundModules } from '../support/native/fakeSoundModules';
import {
  describeSoundContract,
  FILE_KEY,
  MP3_FILE,
  runTimersFor,
  stagePickedFile,
} from './soundContract';

jest.mock('../../modules/alarm-system', () => ({ AlarmSystem: {} }));

const nativeControls = installFakeSoundModules();
const { createAudioPlayer } = require('../../src/adapters/sounds/audioPlayer');
const { createSoundFiles } = require('../../src/adapters/sounds/soundFiles');

if (Platform.OS === 'ios') {
  AlarmSystem.transcodeSound = nativeControls.transcodeSound;
  AlarmSystem.isAlarmKitAvailable = () => true;
}

function createRealDriver() {
  nativeControls.reset();
  const adapters = { soundFiles: createSoundFiles(), audioPlayer: createAudioPlayer() };
  return { ...adapters, controls: nativeControls };
}

describeSoundContract('Real', createRealDriver);

describeSoundContract('Fake', () => {
  const { soundFiles, audioPlayer } = createFakeAdapters({ platform: Platform.OS });
  return { soundFiles, audioPlayer, controls: { ...soundFiles.controls, ...audioPlayer.controls } };
});

describe('native calls', () => {
  let driver;

  beforeEach(() => {
    jest.useFakeTimers();
    driver = createRealDriver();
  });

  test('the picker offers one audio file', async () => {
    const pick = jest.spyOn(NativeModules.RNDocumentPicker, 'pick');
    await driver.soundFiles.pickFile();
    const type = [Platform.select({ android: 'audio/*', ios: 'public.audio' })];
    expect(pick).toHaveBeenCalledWith(
      expect.objectContaining({ type, allowMultiSelection: false }),
    );
  });

  test('a picker failure other than cancellation rejects', async () => {
    const error = Object.assign(new Error('no activity'), { code: 'NULL_PRESENTER' });
    jest.spyOn(NativeModules.RNDocumentPicker, 'pick').mockRejectedValueOnce(error);
    await expect(driver.soundFiles.pickFile()).rejects.toBe(error);
  });

  test('a stored file is in the directory that the native alarm reads', async () => {
    await stagePickedFile(driver, MP3_FILE);
    await driver.soundFiles.storeFile(FILE_KEY);
    await driver.soundFiles.clearStagedFiles();
    const expectedPath = Platform.select({
      android: `/files/sounds/${FILE_KEY.id}.mp3`,
      ios: `/Library/Sounds/${FILE_KEY.id}.caf`,
    });
    expect(nativeControls.getFileUris()).toEqual([expect.stringContaining(expectedPath)]);
  });

  if (Platform.OS === 'ios') {
    test.each([
      [false, 29.9],
      [true, MP3_FILE.durationSec],
    ])(
      'with hasAlarmKit=%s a short sound is stored with %d s',
      async (hasAlarmKit, expectedSec) => {
        jest.spyOn(AlarmSystem, 'isAlarmKitAvailable').mockReturnValueOnce(hasAlarmKit);
        await stagePickedFile(driver, MP3_FILE);
        const fileName = await driver.soundFiles.storeFile(FILE_KEY);

        const uri = driver.soundFiles.getUri({ kind: 'imported', fileName });
        expect(await runTimersFor(driver.audioPlayer.readDuration(uri))).toBe(expectedSec);
      },
    );
  }

  test('a copy failure with free space is not reported as a full disk', async () => {
    const staging = driver.soundFiles.stageFile({ pickedUri: 'content://gone/1', ...FILE_KEY });
    await expect(staging).rejects.toMatchObject({ code: 'ENOENT' });
  });

  test('the partial copy on a full disk is cleared', async () => {
    nativeControls.setDiskFull(true);
    await Promise.allSettled([stagePickedFile(driver, MP3_FILE)]);
    await driver.soundFiles.clearStagedFiles();
    expect(nativeControls.getFileUris()).toEqual([]);
  });

  test('a corrupt file whose error event is missed times out', async () => {
    const file = { ...MP3_FILE, durationSec: null, isErrorEventMissed: true };
    const { uri } = await stagePickedFile(driver, file);
    await expect(runTimersFor(driver.audioPlayer.readDuration(uri))).rejects.toThrow('not loaded');
  });

  test.each([12, null])('reading a duration of %s releases the player', async durationSec => {
    const { uri } = await stagePickedFile(driver, { ...MP3_FILE, durationSec });
    await runTimersFor(Promise.allSettled([driver.audioPlayer.readDuration(uri)]));
    expect(nativeControls.getPlayers()).toEqual([]);
  });

  test('a preview is audible in silent mode', async () => {
    const uri = driver.soundFiles.getUri({ kind: 'system', fileName: 'chime.wav' });
    await runTimersFor(driver.audioPlayer.play(uri));
    expect(nativeControls.getAudioMode().playsInSilentMode).toBe(true);
  });
});
