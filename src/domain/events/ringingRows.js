// Duplicates ring through one alert. If they got different titles or links meanwhile, one of them
// would have no alert, and would ring a second time.
import { indexById } from '../../utils/grouping';
import { findDuplicates } from '../alarms/record';

const isAlerting = alarm => alarm?.state === 'alerting';

/** Returns the derived `alarms`, with those unchanged whose change would split a ringing row. */
export function keepRingingRows(alarms, records) {
  const nextAlarmsById = indexById(alarms.filter(isAlerting));
  function splitsRow(alarm, previousAlarm) {
    const rowAlarms = findDuplicates(records.alarms, previousAlarm)
      .filter(isAlerting)
      .map(other => nextAlarmsById[other.id] ?? other);
    return findDuplicates(rowAlarms, alarm).length < rowAlarms.length;
  }
  return alarms.map(alarm => {
    const previousAlarm = records.alarmsById[alarm.id];
    const isKept =
      isAlerting(alarm) && isAlerting(previousAlarm) && splitsRow(alarm, previousAlarm);
    return isKept ? previousAlarm : alarm;
  });
}
