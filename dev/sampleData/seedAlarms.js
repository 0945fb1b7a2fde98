import { SECOND_MS } from '../../src/constants/time';
import { DEFAULT_SOUND_ID } from '../../src/constants/systemSounds';
import { getFireTime } from '../../src/domain/alarms/record';
import { activateLanguage } from '../../src/localization/i18n';
import { createTrigger } from '../../src/store/scheduler/triggerContent';
import { buildAlarm } from './buildAlarm';
import { seedStorage } from './seedStorage';

const DEFAULT_SOUND = { kind: 'system', fileName: `${DEFAULT_SOUND_ID}.wav` };

/** Stores an alarm in the device's time zone for each item of `fieldsList`, and returns them. */
export function seedAlarms(adapters, fieldsList) {
  const { timeZone } = adapters.deviceLocale.read();
  const alarms = fieldsList.map(fields => buildAlarm({ timeZone, ...fields }));
  seedStorage(adapters, { alarms });
  return alarms;
}

/** Like `seedAlarms` for fire times in the past. The system has delivered each alarm's trigger. */
export async function seedRingingAlarms(adapters, fieldsList) {
  const { alarmScheduler, clock } = adapters;
  // `createTrigger` translates its text, and a scenario runs before the store sets the language.
  activateLanguage('en');
  for (const alarm of seedAlarms(adapters, fieldsList)) {
    // The scheduler accepts only a future trigger.
    const rewindMs = clock.getTime() - getFireTime(alarm) + SECOND_MS;
    await clock.controls.advance(-rewindMs);
    await alarmScheduler.registerTrigger(createTrigger(alarm, DEFAULT_SOUND, null));
    await clock.controls.advance(rewindMs);
  }
}
