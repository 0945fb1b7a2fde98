// Flattens the result of `selectListSections` into the items of one virtualized list.
import { getFireTime, isMuted, isSnoozed } from '../../domain/alarms/record';
import { getDateKey } from '../../utils/zonedTime';

const MAX_UNFOLDED_MISSED_COUNT = 3;

const createItem = (type, fields) => ({ type, key: type, ...fields });
const createHeading = (section, fields) => ({ type: 'heading', key: section, section, ...fields });
const createRowItem = (type, row, fields) => ({
  type,
  key: `${type}:${row.alarm.id}`,
  ...row,
  ...fields,
});

/** Returns a heading and the rows of one card for each day. `dateKey` marks the day's items. */
function buildDayItems(type, rows, timeZone) {
  const dateKeys = rows.map(({ alarm }) => getDateKey(getFireTime(alarm), timeZone));
  return rows.flatMap((row, index) => {
    const dateKey = dateKeys[index];
    const isFirst = dateKey !== dateKeys[index - 1];
    const isLast = dateKey !== dateKeys[index + 1];
    const item = createRowItem(type, row, { dateKey, isFirst, isLast });
    return isFirst ? [{ type: 'dayHeading', key: `${type}:${dateKey}`, dateKey }, item] : item;
  });
}

function buildMissedItems(rows, isExpanded) {
  const items = rows.map(row => createRowItem('missed', row));
  if (rows.length <= MAX_UNFOLDED_MISSED_COUNT) {
    return items;
  }
  const group = createItem('missedGroup', { count: rows.length, alarm: rows[0].alarm, isExpanded });
  return isExpanded ? [group, ...items] : [group];
}

function buildAlertingItems({ ringing, missed }, { isMissedExpanded }) {
  if (ringing.length + missed.length === 0) {
    return [];
  }
  return [
    createHeading('alerting'),
    ...ringing.map(row => createRowItem('ringing', row)),
    // The notices move here from the list's header, so that a ringing alarm is the first row.
    ...(ringing.length > 0 ? [createItem('notices')] : []),
    ...buildMissedItems(missed, isMissedExpanded),
  ];
}

function buildStartingItems({ starting }) {
  const items = starting.map((row, index) =>
    createRowItem('starting', row, { isFirst: index === 0, isLast: index === starting.length - 1 }),
  );
  return items.length > 0 ? [createHeading('starting'), ...items] : [];
}

/** The next alarm has a card of its own only with permission and no section above Upcoming. */
function findNextRow({ ringing, missed, starting, upcoming, isAlarmPermitted }) {
  const nextRow = upcoming.find(({ alarm }) => !isMuted(alarm));
  const canShowCard = isAlarmPermitted && ringing.length + missed.length + starting.length === 0;
  return canShowCard && nextRow?.status === 'scheduled' ? nextRow : undefined;
}

function buildUpcomingItems(sections, { isUpcomingExpanded, timeZone, todayKey }) {
  const { upcoming, isPaused, hasCapacityRow } = sections;
  if (!isUpcomingExpanded) {
    return [createItem('upcomingToggle', { count: upcoming.length })];
  }
  const nextRow = findNextRow(sections);
  const items = [
    ...(nextRow ? [createRowItem('next', nextRow)] : []),
    ...(isPaused ? [createItem('pause')] : []),
    ...buildDayItems(
      'upcoming',
      upcoming.filter(row => row !== nextRow),
      timeZone,
    ),
  ];
  const startsWithToday = items[0]?.dateKey === todayKey;
  return [
    createHeading('upcoming'),
    ...items.slice(startsWithToday ? 1 : 0),
    ...(items.length === 0 ? [createItem('noUpcoming')] : []),
    ...(hasCapacityRow ? [createItem('capacity')] : []),
  ];
}

function buildPastItems({ past }, { isPastExpanded, timeZone }) {
  const toggle = createItem('pastToggle', { count: past.length, isExpanded: isPastExpanded });
  const items = isPastExpanded ? buildDayItems('past', past, timeZone) : [];
  return past.length > 0 ? [toggle, ...items] : [];
}

/** `view` is `{ isMissedExpanded, isUpcomingExpanded, isPastExpanded, timeZone, todayKey }`. */
export function buildListItems(sections, view) {
  const { ringing, missed, starting, upcoming, past, isPaused } = sections;
  if (!isPaused && [ringing, missed, starting, upcoming, past].every(rows => rows.length === 0)) {
    return [];
  }
  return [
    ...buildAlertingItems(sections, view),
    ...buildStartingItems(sections),
    ...buildUpcomingItems(sections, view),
    ...buildPastItems(sections, view),
  ];
}

/** Returns a text that changes when a row with Stop, Snooze or Dismiss arrives or leaves. */
export function getResponseRowsKey({ ringing, missed, starting, upcoming }) {
  return [...ringing, ...missed, ...starting, ...upcoming.filter(({ alarm }) => isSnoozed(alarm))]
    .map(({ alarm, status }) => `${status}:${alarm.id}`)
    .join();
}
