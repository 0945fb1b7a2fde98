import { serializeRecord } from '../../src/domain/storage/entries';

/** Stores records as an earlier run of the app would have. First run is done unless overridden. */
export function seedStorage(
  adapters,
  { alarms = [], series = [], sounds = [], calendars = [], settings } = {},
) {
  adapters.keyValueStorage.controls.addEntries([
    ...alarms.map(alarm => serializeRecord('alarm', alarm)),
    ...series.map(record => serializeRecord('series', record)),
    ...sounds.map(sound => serializeRecord('sound', sound)),
    ...calendars.map(calendar => serializeRecord('calendar', calendar)),
    serializeRecord('settings', { onboardingDone: true, ...settings }),
  ]);
}
