import { createFakeAlarmReadiness } from './fakeAlarmReadiness';
import { createFakeAlarmScheduler } from './fakeAlarmScheduler';
import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeAudioPlayer } from './fakeAudioPlayer';
import { createFakeBackgroundTask } from './fakeBackgroundTask';
import { createFakeCalendarChanges } from './fakeCalendarChanges';
import { createFakeCalendarSource } from './fakeCalendarSource';
import { createFakeClock } from './fakeClock';
import { createFakeDeviceLocale } from './fakeDeviceLocale';
import { createFakeIdGenerator } from './fakeIdGenerator';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeLinkOpener } from './fakeLinkOpener';
import { createFakeLockScreen } from './fakeLockScreen';
import { createFakeLogger } from './fakeLogger';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeReminderSource } from './fakeReminderSource';
import { createFakeSharedText } from './fakeSharedText';
import { createFakeShareSheet } from './fakeShareSheet';
import { createFakeSoundFiles } from './fakeSoundFiles';
import { createFakeSystemInfo } from './fakeSystemInfo';
import { createMemoryPersistence } from './memoryPersistence';

/**
 * `platform` is 'android', 'ios' (AlarmKit) or 'iosLegacy' (notifications, before iOS 26.1).
 * @returns {import('../../src/adapters/contracts').Adapters}
 */
export function createFakeAdapters({ platform, persistence = createMemoryPersistence() }) {
  const clock = createFakeClock({ persistence });
  const appLifecycle = createFakeAppLifecycle();
  const idGenerator = createFakeIdGenerator({ persistence });
  const options = { platform, persistence, clock };
  const alarmScheduler = createFakeAlarmScheduler({ ...options, appLifecycle, idGenerator });

  return {
    alarmReadiness: createFakeAlarmReadiness(options),
    alarmScheduler,
    appLifecycle,
    audioPlayer: createFakeAudioPlayer(options),
    backgroundTask: createFakeBackgroundTask(options),
    calendarChanges: createFakeCalendarChanges(),
    calendarSource: createFakeCalendarSource(options),
    clock,
    deviceLocale: createFakeDeviceLocale(options),
    idGenerator,
    keyValueStorage: createFakeKeyValueStorage(options),
    linkOpener: createFakeLinkOpener(),
    lockScreen: createFakeLockScreen({ alarmScheduler }),
    logger: createFakeLogger(options),
    notifier: createFakeNotifier(options),
    reminderSource: createFakeReminderSource(options),
    sharedText: createFakeSharedText(),
    shareSheet: createFakeShareSheet(),
    soundFiles: createFakeSoundFiles(options),
    splashScreen: { async hide() {} },
    systemInfo: createFakeSystemInfo(options),
  };
}
