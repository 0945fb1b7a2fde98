// The fixture is what a released version stored. It must keep opening, so never edit it.
import storedValues from '../../fixtures/storage-format-1.json';
import { selectAllAlarms } from '../../../src/store/alarms/selectors';
import { selectSettings } from '../../../src/store/settings/selectors';
import { selectUnreadableRecords } from '../../../src/store/storage/selectors';
import { startApp } from '../../support/alarmRequests';
import { toStorageEntries } from '../../support/storageFixtures';

function openFixture() {
  const entries = toStorageEntries(storedValues);
  return startApp({
    setUpDevice: adapters => adapters.keyValueStorage.controls.addEntries(entries),
  });
}

test('every record of format 1 is readable', async () => {
  const app = await openFixture();
  expect(app.select(selectUnreadableRecords)).toEqual([]);
});

test('alarms of format 1 open with all their fields', async () => {
  const app = await openFixture();
  const expectedAlarms = Object.entries(storedValues)
    .filter(([key]) => key.startsWith('alarm:'))
    .map(([, { schemaVersion, ...alarm }]) => ({
      ...alarm,
      sourceStartAt: alarm.sourceStartAt ?? alarm.fireAt,
    }));
  expect(app.select(selectAllAlarms)).toMatchObject(expectedAlarms);
});

test('scheduled alarms of format 1 are registered', async () => {
  const app = await openFixture();
  const titles = app.system.getPendingTriggers().map(trigger => trigger.title);
  expect(titles).toEqual(['Call the clinic', 'Design review', 'Flight to Tōkyō ✈️']);
});

test('settings of format 1 apply', async () => {
  const app = await openFixture();
  expect(app.select(selectSettings).defaultSoundId).toBe('harp');
});
