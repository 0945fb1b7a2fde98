import { createAlarm } from '../../src/domain/alarms/record';
import { toIsoString } from '../../src/utils/zonedTime';

let alarmCount = 0;

/** Returns a complete alarm record. `fireAt` is a timestamp or an ISO string. */
export function buildAlarm({ fireAt, ...fields }) {
  alarmCount += 1;
  const fireTime = new Date(fireAt).getTime();
  const suffix = String(alarmCount).padStart(12, '0');
  return createAlarm({
    id: `a0000000-0000-4000-8000-${suffix}`,
    systemAlarmId: `b0000000-0000-4000-8000-${suffix}`,
    title: `Alarm ${alarmCount}`,
    timeZone: 'Europe/London',
    fireAt: toIsoString(fireTime),
    now: Math.min(fireTime, Date.now()),
    ...fields,
  });
}
