// Runs the real sound and scheduler adapters, so that it can assert what native code receives.
import { createAlarmKitDevice } from '../adapters/createAlarmKitDevice';
import { createNotifeeDevice } from '../adapters/createNotifeeDevice';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AlarmSystem } from '../../modules/alarm-system';
import { SECOND_MS } from '../../src/constants/time';
import { enterText, openNewAlarm, pressSave } from '../support/editorSteps';
import { installFakeSoundModules } from '../support/native/fakeSoundModules';
import { actOnDevice, readStoredRecords, renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenSteps';
import { getStoredFileName, openSoundSheet, SHORT_MP3 } from '../support/soundSteps';

const soundModules = installFakeSoundModules();
const { createAlarmScheduler } = require('../../src/adapters/scheduler/alarmScheduler');
const { createAudioPlayer } = require('../../src/adapters/sounds/audioPlayer');
const { createSoundFiles } = require('../../src/adapters/sounds/soundFiles');

// Each returns a function that delivers the due alarms and lists the file paths that they play.
const DEVICE_INSTALLERS = {
  android() {
    const { notifee, alarmSystem } = createNotifeeDevice();
    return () => {
      const [{ isSoundImported }] = alarmSystem.getFallbackTriggers();
      const directory = isSoundImported ? '/files/sounds' : '/assets';
      notifee.deliverDueTriggers();
      return alarmSystem.getRingingSounds().map(fileName => `${directory}/${fileName}`);
    };
  },
  ios() {
    const { alarmKit } = createAlarmKitDevice();
    return () => {
      alarmKit.deliverDueAlarms();
      const alertingAlarms = alarmKit.getAlarms().filter(alarm => alarm.isAlerting);
      return alertingAlarms.map(({ request }) => `/Library/Sounds/${request.soundFileName}`);
    };
  },
  iosLegacy() {
    const { notifee } = createNotifeeDevice();
    return () => {
      const requests = notifee.getScheduledRequests();
      notifee.deliverDueTriggers();
      // An alarm's follow-up notifications repeat its sound.
      const fileNames = new Set(requests.map(({ notification }) => notification.ios.sound));
      return Array.from(fileNames, fileName => `/Library/Sounds/${fileName}`);
    };
  },
};

async function pickFileInEditor(platform, file) {
  const deliverAlarms = DEVICE_INSTALLERS[platform]();
  AlarmSystem.transcodeSound = Platform.OS === 'ios' ? soundModules.transcodeSound : undefined;
  soundModules.reset();
  soundModules.setNextPick(file);
  const { adapters } = await renderApp({
    setUpDevice: fakeAdapters =>
      Object.assign(fakeAdapters, {
        alarmScheduler: createAlarmScheduler(),
        audioPlayer: createAudioPlayer(),
        soundFiles: createSoundFiles(),
      }),
  });

  await openNewAlarm();
  await openSoundSheet();
  await pressButton(/^Add audio file/);
  await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
  return { adapters, deliverAlarms };
}

describe.each(Platform.select({ android: ['android'], ios: ['ios', 'iosLegacy'] }))(
  'a custom sound on %s',
  platform => {
    test('an alarm with a 12-second mp3 plays that file when it fires', async () => {
      const { adapters, deliverAlarms } = await pickFileInEditor(platform, SHORT_MP3);
      enterText('Title', 'Exam');
      await pressButton('In 1 hour');
      await pressSave();

      let playedPaths;
      await actOnDevice(() => {
        jest.setSystemTime(Date.parse(readStoredRecords(adapters).alarms[0].fireAt));
        playedPaths = deliverAlarms();
      });

      const [sound] = readStoredRecords(adapters).sounds;
      expect(playedPaths).toEqual([expect.stringContaining(getStoredFileName(sound.id))]);
      expect(soundModules.getFileUris()).toEqual([expect.stringContaining(playedPaths[0])]);
    });

    test('a 45-second file is rejected with the length message', async () => {
      const { adapters } = await pickFileInEditor(platform, { ...SHORT_MP3, durationSec: 45 });

      expect(screen.getByText('Sound must be 30 seconds or less')).toBeVisible();
      expect(readStoredRecords(adapters).sounds).toEqual([]);
      expect(soundModules.getFileUris()).toEqual([]);
    });
  },
);
