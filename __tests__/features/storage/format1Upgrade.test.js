// These tests assert what rings, not how it is stored, so that they hold in every later format.
import {
  createFormat1Phone,
  FORMAT_1_ENTRIES,
  parseTime,
  SCHEDULERS,
} from '../../support/format1Phone';
import { parseEntries } from '../../../src/domain/storage/entries';
import { alarmDeleteRequested } from '../../../src/store/alarms/actions';
import { selectUpcomingAlarms } from '../../../src/store/alarms/selectors';
import { syncRequested } from '../../../src/store/calendars/actions';
import { selectUnreadableRecords } from '../../../src/store/storage/selectors';
import { toIsoString } from '../../../src/utils/zonedTime';
import { readStoredRecords } from '../../support/startTestProcess';

const STANDUP_LINK = 'https://meet.google.com/abc-defg-hij';
const IMPORTED_SOUND_FILE = '00000000-0000-4000-8000-000000000001.wav';
const getZoomLink = suffix => `https://example.zoom.us/j/0005550${suffix}`;

const buildAlert = (dayAndTime, title, link = null, soundFileName = 'harp.wav') => ({
  title,
  fireAt: parseTime(dayAndTime),
  link,
  soundFileName,
});

// The calendar also holds what must stay silent: "Team lunch", Tuesday's "Standup" and the earlier
// alert of "Statistics exam" were deleted, and "On-call handover" was stopped.
const EXPECTED_SCHEDULE = [
  buildAlert('10T11:05', 'Release call', getZoomLink('0012')),
  buildAlert('10T11:07', 'Laundry'),
  buildAlert('10T11:20', 'Parking meter'),
  buildAlert('11T09:25', 'Standup', STANDUP_LINK),
  buildAlert('11T13:50', 'Review: bring the mockups', getZoomLink('0001')),
  buildAlert('11T15:55', 'Vendor call', getZoomLink('9999')),
  buildAlert('12T10:45', 'Board meeting', null, IMPORTED_SOUND_FILE),
  buildAlert('12T13:20', 'Dentist'),
  buildAlert('13T09:25', 'Standup: my demo', STANDUP_LINK),
  buildAlert('13T12:50', 'Statistics exam'),
  buildAlert('14T09:50', 'Sprint planning', getZoomLink('0008')),
  buildAlert('14T16:00', 'Flight to Tōkyō ✈️'),
  buildAlert('14T18:00', "Mia's birthday"),
  buildAlert('15T12:00', 'Pay the rent'),
  buildAlert('16T18:00', 'Concert', 'https://example.org/tickets'),
];

const MIGRATION_WRITE_COUNT = parseEntries(FORMAT_1_ENTRIES).migrationWrites.length;

const moveTo = dayAndTime => ({
  startDate: toIsoString(parseTime(dayAndTime)),
  endDate: toIsoString(parseTime(dayAndTime)),
});

/** Returns a storage on which no call resolves from write number `writeCount + 1` on. */
function limitWrites(storage, writeCount) {
  let remainingCount = writeCount;
  const limit =
    write =>
    (...parameters) => {
      remainingCount -= 1;
      return remainingCount < 0 ? new Promise(() => {}) : write(...parameters);
    };
  return { ...storage, setItem: limit(storage.setItem), removeItem: limit(storage.removeItem) };
}

describe.each(SCHEDULERS)('after the upgrade from format 1 with %s', scheduler => {
  // iOS stores no press on a notification, so there the snooze of "Laundry" has not happened.
  const expectedSchedule = EXPECTED_SCHEDULE.filter(
    ({ title }) => scheduler !== 'iosNotifications' || title !== 'Laundry',
  );
  let phone;

  async function launchAndSync() {
    const app = await phone.launch();
    await app.dispatch(syncRequested());
    return app;
  }

  const findAlerts = title => phone.getSchedule().filter(alert => alert.title === title);

  beforeEach(async () => {
    phone = await createFormat1Phone(scheduler);
  });

  test('every record is readable', async () => {
    const app = await phone.launch();
    expect(app.select(selectUnreadableRecords)).toEqual([]);
  });

  test('a deleted alarm stays deleted when its event gets further alerts', async () => {
    const app = await launchAndSync();
    phone.changeEvent('Team lunch', { alarms: [{ relativeOffset: -30 }, { relativeOffset: -1 }] });
    await app.dispatch(syncRequested());
    expect(findAlerts('Team lunch')).toEqual([]);
  });

  test('the first launch completes the migration', async () => {
    await phone.launch();
    expect(readStoredRecords(phone.adapters).migrationWrites).toEqual([]);
  });

  test('the same alarms ring after a sync', async () => {
    await launchAndSync();
    expect(phone.getSchedule()).toEqual(expectedSchedule);
  });

  test.each([
    [
      'an edited title',
      'Design review',
      buildAlert('17T09:50', 'Review: bring the mockups', getZoomLink('0001')),
    ],
    ['an edited link', 'Vendor call', buildAlert('17T09:55', 'Vendor call', getZoomLink('9999'))],
    [
      'a chosen sound',
      'Board meeting',
      buildAlert('17T09:45', 'Board meeting', null, IMPORTED_SOUND_FILE),
    ],
    ['a fixed time', 'Dentist', buildAlert('12T13:20', 'Dentist')],
    ['a detached alarm', 'Flight to Tōkyō ✈️', buildAlert('14T16:00', 'Flight to Tōkyō ✈️')],
    ['the deletion of one alert', 'Statistics exam', buildAlert('17T09:50', 'Statistics exam')],
  ])('%s is kept when the event moves', async (_, eventTitle, expectedAlert) => {
    phone.changeEvent(eventTitle, moveTo('17T10:00'));
    await launchAndSync();
    expect(findAlerts(expectedAlert.title)).toEqual([expectedAlert]);
  });

  test('a deleted alarm stays deleted when the event moves', async () => {
    phone.changeEvent('Team lunch', moveTo('17T10:00'));
    await launchAndSync();
    expect(phone.getSchedule()).toEqual(expectedSchedule);
  });

  test('an unedited alarm follows its event', async () => {
    phone.changeEvent('Sprint planning', { ...moveTo('17T10:00'), title: 'Retrospective' });
    await launchAndSync();
    expect(findAlerts('Sprint planning')).toEqual([]);
    expect(findAlerts('Retrospective')).toEqual([
      buildAlert('17T09:50', 'Retrospective', getZoomLink('0008')),
    ]);
  });

  test.each([...Array(MIGRATION_WRITE_COUNT + 1).keys()])(
    'the same alarms ring after a process death that follows %i writes',
    async writeCount => {
      const keyValueStorage = limitWrites(phone.adapters.keyValueStorage, writeCount);
      (await phone.launch({ keyValueStorage })).kill();
      const app = await launchAndSync();
      expect(phone.getSchedule()).toEqual(expectedSchedule);
      expect(app.select(selectUnreadableRecords)).toEqual([]);
    },
  );

  describe('on a full disk', () => {
    beforeEach(() => phone.storage.setFailure('write'));

    test('the same alarms are listed and ring', async () => {
      const app = await launchAndSync();
      expect(app.select(selectUpcomingAlarms)).toHaveLength(expectedSchedule.length);
      expect(phone.getSchedule()).toEqual(expectedSchedule);
    });

    test('the first write with free space completes the migration', async () => {
      const app = await launchAndSync();
      phone.storage.setFailure(null);
      await app.createAlarm('exam', { fireAt: parseTime('20T09:00') });
      expect(readStoredRecords(phone.adapters).migrationWrites).toEqual([]);
    });

    test('a deletion made once there is space survives a restart', async () => {
      const app = await launchAndSync();
      phone.storage.setFailure(null);
      const alarm = app.select(selectUpcomingAlarms).find(({ title }) => title === 'Vendor call');
      await app.dispatch(alarmDeleteRequested(alarm.id));
      app.kill();
      await launchAndSync();
      expect(phone.getSchedule()).toEqual(
        expectedSchedule.filter(({ title }) => title !== 'Vendor call'),
      );
    });
  });
});
