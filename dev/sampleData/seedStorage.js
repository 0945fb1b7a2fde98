import { SNOOZE_MINUTES } from '../../src/constants/limits';
import { DEFAULT_SOUND_ID } from '../../src/constants/systemSounds';
import { serializeRecord } from '../../src/domain/storage/schema';

/** Stores records as an earlier run of the app would have. First run is done unless overridden. */
export function seedStorage(adapters, { alarms = [], sounds = [], calendars = [], settings } = {}) {
  adapters.keyValueStorage.controls.addEntries([
    ...alarms.map(alarm => serializeRecord('alarm', alarm)),
    ...sounds.map(sound => serializeRecord('sound', sound)),
    ...calendars.map(calendar => serializeRecord('calendar', calendar)),
    serializeRecord('settings', {
      defaultSoundId: DEFAULT_SOUND_ID,
      snoozeMinutes: SNOOZE_MINUTES,
      onboardingDone: true,
      ...settings,
    }),
  ]);
}
