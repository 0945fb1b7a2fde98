import { getFireTime } from '../../domain/alarms/record';
import { getDateKey } from '../../utils/zonedTime';

const createAlarmItem = type => alarm => ({ type, key: `${type}:${alarm.id}`, alarm });

function buildAlertingItems(alarms) {
  const missedAlarms = alarms.filter(alarm => alarm.state === 'missed');
  const ringingAlarms = alarms.filter(alarm => alarm.state !== 'missed');
  return [
    { type: 'alertingHeading', key: 'alertingHeading' },
    ...ringingAlarms.map(createAlarmItem('ringing')),
    ...missedAlarms.map(createAlarmItem('missed')),
    // The notices move here from the list's header, so that a ringing alarm is the first row.
    { type: 'notices', key: 'notices' },
  ];
}

function buildUpcomingItems(alarms, timeZone) {
  const items = [{ type: 'upcomingHeading', key: 'upcomingHeading', count: alarms.length }];
  let previousDateKey = null;
  for (const alarm of alarms) {
    const dateKey = getDateKey(getFireTime(alarm), timeZone);
    if (dateKey !== previousDateKey) {
      items.push({ type: 'dayHeading', key: dateKey, dateKey });
      previousDateKey = dateKey;
    }
    items.push(createAlarmItem('upcoming')(alarm));
  }
  return alarms.length > 0 ? items : [...items, { type: 'noUpcoming', key: 'noUpcoming' }];
}

function buildPastItems(alarms, isExpanded) {
  return [
    { type: 'pastHeading', key: 'pastHeading', count: alarms.length, isExpanded },
    ...(isExpanded ? alarms.map(createAlarmItem('past')) : []),
  ];
}

/** Flattens the three sections into the items of one virtualized list. */
export function buildListItems({ alerting, upcoming, past, isPastExpanded, timeZone }) {
  if (alerting.length + upcoming.length + past.length === 0) {
    return [];
  }
  return [
    ...(alerting.length > 0 ? buildAlertingItems(alerting) : []),
    ...buildUpcomingItems(upcoming, timeZone),
    ...(past.length > 0 ? buildPastItems(past, isPastExpanded) : []),
  ];
}
