import { MINUTE_MS } from '../../src/constants/time';
import { floorToMinute } from '../../src/utils/zonedTime';
import { buildAlarm } from './buildAlarm';

const TITLES = [
  'Stand-up',
  'Interview with the design team',
  'Train to Edinburgh',
  'Physiotherapy',
  'Submit the grant application before the portal closes',
  'Call Renée',
  'Chemistry exam',
];
const LINKS = [
  null,
  'https://us02web.zoom.us/j/8123456789',
  'https://example.org/booking?reference=',
  null,
  'https://teams.microsoft.com/l/meetup-join/19%3ameeting_',
];
const UPCOMING_INTERVAL_MINUTES = 410;
const PAST_SPAN_MINUTES = 29 * 24 * 60;

function buildVariedAlarm(index, fields) {
  const linkPrefix = LINKS[index % LINKS.length];
  return buildAlarm({
    title: TITLES[index % TITLES.length],
    link: linkPrefix && linkPrefix + index,
    notes: index % 3 === 0 ? 'Bring the printed agenda and the notes from last week.' : null,
    ...fields,
  });
}

/** Returns scheduled alarms about 7 hours apart, and finished ones spread over the last 29 days. */
export function buildAlarmHistory({ now, timeZone, scheduledCount, pastCount }) {
  const getTime = minuteCount => floorToMinute(now) + minuteCount * MINUTE_MS;
  return [
    ...Array.from({ length: scheduledCount }, (_, index) =>
      buildVariedAlarm(index, {
        timeZone,
        fireAt: getTime(30 + index * UPCOMING_INTERVAL_MINUTES),
      }),
    ),
    ...Array.from({ length: pastCount }, (_, index) =>
      buildVariedAlarm(index, {
        timeZone,
        fireAt: getTime(-60 - Math.floor((index * PAST_SPAN_MINUTES) / pastCount)),
        state: index % 2 === 0 ? 'stopped' : 'opened',
      }),
    ),
  ];
}
