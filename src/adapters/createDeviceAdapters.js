import { createAlarmReadiness } from './scheduler/alarmReadiness';
import { createAlarmScheduler } from './scheduler/alarmScheduler';
import { createAppLifecycle } from './device/appLifecycle';
import { createAudioPlayer } from './sounds/audioPlayer';
import { createBackgroundTask } from './device/backgroundTask';
import { createCalendarChanges } from './calendar/calendarChanges';
import { createCalendarSource } from './calendar/calendarSource';
import { createClock } from './device/clock';
import { createDeviceLocale } from './device/deviceLocale';
import { createIdGenerator } from './device/idGenerator';
import { createKeyValueStorage } from './device/keyValueStorage';
import { createLinkOpener } from './device/linkOpener';
import { createLockScreen } from './device/lockScreen';
import { createLogger } from './diagnostics/logger';
import { createNotifier } from './scheduler/notifier';
import { createReminderSource } from './calendar/reminderSource';
import { createSharedText } from './device/sharedText';
import { createShareSheet } from './diagnostics/shareSheet';
import { createSoundFiles } from './sounds/soundFiles';
import { createSplashScreen } from './device/splashScreen';
import { createSystemInfo } from './diagnostics/systemInfo';

/** @returns {import('./contracts').Adapters} */
export function createDeviceAdapters() {
  const clock = createClock();
  const logger = createLogger({ clock });

  return {
    alarmReadiness: createAlarmReadiness(),
    alarmScheduler: createAlarmScheduler(),
    appLifecycle: createAppLifecycle(),
    audioPlayer: createAudioPlayer(),
    backgroundTask: createBackgroundTask({ logger }),
    calendarChanges: createCalendarChanges(),
    calendarSource: createCalendarSource(),
    clock,
    deviceLocale: createDeviceLocale(),
    idGenerator: createIdGenerator(),
    keyValueStorage: createKeyValueStorage(),
    linkOpener: createLinkOpener(),
    lockScreen: createLockScreen(),
    logger,
    notifier: createNotifier(),
    reminderSource: createReminderSource(),
    sharedText: createSharedText({ logger }),
    shareSheet: createShareSheet(),
    soundFiles: createSoundFiles(),
    splashScreen: createSplashScreen(),
    systemInfo: createSystemInfo(),
  };
}
