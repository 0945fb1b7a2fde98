import { createEventItems } from './items';
import { createImportRows } from './rows';

function runToEnd(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

function listRows(startDates, timeZone) {
  const now = Date.parse('2027-01-10T10:00:00.000Z');
  const events = startDates.map(startDate => ({ id: startDate, calendarId: '1', startDate }));
  const items = runToEnd(
    createEventItems({ events, calendars: [], range: { startAt: now }, now, timeZone }),
  );
  return runToEnd(createImportRows({ items, now, timeZone })).map(
    row => row.item?.id ?? `# ${row.group}`,
  );
}

test.each([
  ['America/New_York', '2027-03-14', '2027-03-15T03:59:00.000Z', '2027-03-15T04:00:00.000Z'],
  ['America/New_York', '2027-11-07', '2027-11-08T04:59:00.000Z', '2027-11-08T05:00:00.000Z'],
  ['Asia/Kolkata', '2028-02-29', '2028-02-29T18:29:00.000Z', '2028-02-29T18:30:00.000Z'],
  ['Australia/Lord_Howe', '2027-10-03', '2027-10-03T12:59:00.000Z', '2027-10-03T13:00:00.000Z'],
  ['Pacific/Kiritimati', '2027-01-12', '2027-01-12T09:59:00.000Z', '2027-01-12T10:00:00.000Z'],
])('in %s, %s ends at local midnight', (timeZone, dateKey, lastMinute, midnight) => {
  expect(listRows([midnight, lastMinute, dateKey], timeZone)).toEqual([
    `# ${dateKey}`,
    dateKey,
    lastMinute,
    expect.stringMatching(/^# /),
    midnight,
  ]);
});

test('an event with an unparseable date has no row', () => {
  expect(listRows(['soon', '2027-01-12'], 'UTC')).toEqual(['# 2027-01-12', '2027-01-12']);
});

test('an event that the device reports twice has one row', () => {
  expect(listRows(['2027-01-12', '2027-01-12'], 'UTC')).toHaveLength(2);
});
