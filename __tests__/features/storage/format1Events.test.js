// The events that are recovered from alarms of format 1 follow their sources.
import { DAY_MS } from '../../../src/constants/time';
import { toIsoString } from '../../../src/utils/zonedTime';
import storedValues from '../../fixtures/storage-format-1.json';
import { buildEvent, EVENT_START } from '../../support/calendarSyncSteps';
import { subtractMinutes } from '../../support/eventSteps';
import {
  buildReview,
  CALENDAR_VALUES,
  REVIEW,
  REVIEW_KEY,
  upgradeStorage,
} from '../../support/format1Review';

const NEW_LINK = 'https://zoom.us/j/0005550002';

test('an edited alarm keeps the field that differed from its event, and the others follow', async () => {
  const app = await upgradeStorage(storedValues);
  await app.syncEvents(buildReview({ title: 'Renamed', url: NEW_LINK }));
  expect(app.getAlarm(REVIEW.id)).toMatchObject({ title: 'Design review', link: NEW_LINK });
});

test('a deleted alarm stays deleted when its event is re-inserted with another alert', async () => {
  const app = await upgradeStorage(storedValues);
  const fields = { calendarId: 'work', title: 'Tax return due', start: '2027-01-31' };
  await app.syncEvents(buildEvent({ ...fields, id: 'reinserted', offsets: [-1440] }));
  expect(app.getRows().filter(alarm => alarm.title === fields.title)).toEqual([]);
});

describe('an event whose only alarm was deleted', () => {
  function upgradeDeletedReview(start, deletedOffset, offsets) {
    const alarm = {
      ...REVIEW,
      state: 'cancelled',
      fireAt: toIsoString(subtractMinutes(start, -deletedOffset)),
      sourceStartAt: toIsoString(start),
      sourceAlertOffsetMin: deletedOffset,
    };
    const values = { ...CALENDAR_VALUES, [REVIEW_KEY]: alarm };
    return upgradeStorage(values, buildReview({ start, offsets }));
  }

  test('stays silent when it has more alerts at the first sync', async () => {
    const app = await upgradeDeletedReview(EVENT_START, -15, [-30, -10]);
    expect(app.getTriggerTimes()).toEqual([]);
  });

  test('rings for an alert that was beyond the sync window', async () => {
    const start = EVENT_START + 62 * DAY_MS;
    const app = await upgradeDeletedReview(start, -10080, [-10080, 0]);
    await app.advanceClockTo(start - DAY_MS);
    await app.sync();
    expect(app.getTriggerTimes()).toEqual([start]);
  });
});

test('an imported alarm follows its event', async () => {
  const app = await upgradeStorage({ [REVIEW_KEY]: { ...REVIEW, source: 'calendar' } });
  await app.syncEvents(buildReview({ start: EVENT_START + DAY_MS }));
  expect(app.getTriggerTimes()).toEqual([subtractMinutes(EVENT_START + DAY_MS, 15)]);
});

test('the lead time of an import that rang for an earlier start adds no alarm', async () => {
  const importedAlarm = { ...REVIEW, source: 'calendar' };
  const earlierStart = EVENT_START - 7 * DAY_MS;
  const pastAlarm = {
    ...importedAlarm,
    id: 'past',
    state: 'stopped',
    fireAt: toIsoString(subtractMinutes(earlierStart, 60)),
    sourceStartAt: toIsoString(earlierStart),
    sourceAlertOffsetMin: -60,
  };
  const app = await upgradeStorage({ [REVIEW_KEY]: importedAlarm, 'alarm:past': pastAlarm });
  expect(app.getTriggerTimes()).toEqual([subtractMinutes(EVENT_START, 15)]);
});
