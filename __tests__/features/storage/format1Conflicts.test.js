// Alarms of one event that have different texts or sounds in format 1 each keep their own.
import { SYSTEM_SOUNDS } from '../../../src/constants/systemSounds';
import { DAY_MS } from '../../../src/constants/time';
import { parseEntries } from '../../../src/domain/storage/entries';
import { toIsoString } from '../../../src/utils/zonedTime';
import { EVENT_START } from '../../support/calendarSyncSteps';
import { subtractMinutes } from '../../support/eventSteps';
import { buildReview, CALENDAR_VALUES, REVIEW, upgradeStorage } from '../../support/format1Review';
import { toStorageEntries } from '../../support/storageFixtures';

const OFFSETS = [-60, -30, -5];
const [FIRST_SOUND, SECOND_SOUND] = SYSTEM_SOUNDS;

/** Returns storage with one alarm of the review for each item of `fieldsList`, at `OFFSETS`. */
function buildValues(source, fieldsList) {
  const alarms = fieldsList.map((fields, index) => ({
    ...REVIEW,
    id: `alarm-${index}`,
    systemAlarmId: `trigger-${index}`,
    source,
    fireAt: toIsoString(subtractMinutes(EVENT_START, -OFFSETS[index])),
    sourceAlertOffsetMin: OFFSETS[index],
    ...fields,
  }));
  return {
    ...(source === 'calendarSync' && CALENDAR_VALUES),
    ...Object.fromEntries(alarms.map(alarm => [`alarm:${alarm.id}`, alarm])),
  };
}

async function upgradeAndSync(source, fieldsList) {
  const event = buildReview({ offsets: OFFSETS.slice(0, fieldsList.length) });
  const app = await upgradeStorage(buildValues(source, fieldsList), event);
  await app.sync();
  return app;
}

describe.each(['calendar', 'calendarSync'])('alarms with the source %s', source => {
  test.each([
    ['title', 'Print the slides', 'Join the call'],
    ['notes', 'Bring the badge', null],
    ['link', 'https://example.org/slides', 'https://example.org/call'],
    ['soundId', FIRST_SOUND.id, SECOND_SOUND.id],
  ])('keep different values of %s', async (field, ...values) => {
    const app = await upgradeAndSync(
      source,
      values.map(value => ({ [field]: value })),
    );
    expect(app.getRows().map(alarm => alarm[field])).toEqual(values);
  });

  test('with different titles ring once each', async () => {
    const app = await upgradeAndSync(source, [{ title: 'Print' }, { title: 'Join' }]);
    expect(app.getTriggerTimes()).toEqual([60, 30].map(lead => subtractMinutes(EVENT_START, lead)));
  });

  test('with equal edits both follow their event', async () => {
    const app = await upgradeAndSync(source, [{ title: 'Join' }, { title: 'Join' }]);
    const start = EVENT_START + DAY_MS;
    await app.syncEvents(buildReview({ start, offsets: [-60, -30] }));
    expect(app.getTriggerTimes()).toEqual([60, 30].map(lead => subtractMinutes(start, lead)));
  });

  test('migrate to the same records after a process death that follows any write', () => {
    const values = buildValues(source, [{ title: 'A' }, { title: 'B' }, { title: 'C' }]);
    const entries = toStorageEntries(values);
    const applyWrites = (storedEntries, writes) => [...new Map([...storedEntries, ...writes])];
    const migrate = storedEntries =>
      Object.fromEntries(applyWrites(storedEntries, parseEntries(storedEntries).migrationWrites));
    const writes = parseEntries(entries).migrationWrites;

    const results = writes.map((_, index) => migrate(applyWrites(entries, writes.slice(0, index))));

    expect(results).toEqual(writes.map(() => migrate(entries)));
  });
});

test('of an import and a synced alarm with different titles, the import is detached', async () => {
  const values = buildValues('calendarSync', [{ source: 'calendar', title: 'Print' }, {}]);
  const app = await upgradeStorage(values, buildReview({ offsets: [-30] }));
  expect(app.getRows().map(({ title, source }) => [title, source])).toEqual([
    ['Print', 'manual'],
    [REVIEW.title, 'calendarSync'],
  ]);
});
