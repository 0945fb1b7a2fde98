import { MINUTE_MS } from '../../src/constants/time';
import {
  addDaysToDateKey,
  floorToMinute,
  getDateKey,
  resolveWallClock,
  toIsoString,
} from '../../src/utils/zonedTime';

/** Returns functions that give ISO times relative to the fake device's clock and time zone. */
export function createScenarioTimes({ clock, deviceLocale }) {
  const now = clock.getTime();
  const { timeZone } = deviceLocale.read();
  const getDateInDays = dayCount => addDaysToDateKey(getDateKey(now, timeZone), dayCount);

  return {
    timeZone,
    getDateInDays,
    getTimeInMinutes: minuteCount => toIsoString(floorToMinute(now) + minuteCount * MINUTE_MS),
    getTimeInDays: (dayCount, hour, minute = 0) =>
      toIsoString(resolveWallClock({ dateKey: getDateInDays(dayCount), hour, minute }, timeZone)),
  };
}
