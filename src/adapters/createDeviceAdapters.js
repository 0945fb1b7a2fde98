import { createAlarmReadiness } from './alarmReadiness';
import { createAlarmScheduler } from './alarmScheduler';
import { createAppLifecycle } from './appLifecycle';
import { createAudioPlayer } from './audioPlayer';
import { createBackgroundTask } from './backgroundTask';
import { createCalendarSource } from './calendarSource';
import { createClock } from './clock';
import { createDeviceLocale } from './deviceLocale';
import { createIdGenerator } from './idGenerator';
import { createKeyValueStorage } from './keyValueStorage';
import { createLinkOpener } from './linkOpener';
import { createLockScreen } from './lockScreen';
import { createReminderSource } from './reminderSource';
import { createSoundFiles } from './soundFiles';
import { createSplashScreen } from './splashScreen';

export function createDeviceAdapters() {
  return {
    alarmReadiness: createAlarmReadiness(),
    alarmScheduler: createAlarmScheduler(),
    appLifecycle: createAppLifecycle(),
    audioPlayer: createAudioPlayer(),
    backgroundTask: createBackgroundTask(),
    calendarSource: createCalendarSource(),
    clock: createClock(),
    deviceLocale: createDeviceLocale(),
    idGenerator: createIdGenerator(),
    keyValueStorage: createKeyValueStorage(),
    linkOpener: createLinkOpener(),
    lockScreen: createLockScreen(),
    reminderSource: createReminderSource(),
    soundFiles: createSoundFiles(),
    splashScreen: createSplashScreen(),
  };
}
