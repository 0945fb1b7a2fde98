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

/** Moves the fake clock to 09:05 on the next Monday. */
export function advanceToMondayMorning(adapters) {
  const { getDateInDays, getTimeInDays } = createScenarioTimes(adapters);
  const dayCount = 7 - ((new Date(getDateInDays(0)).getUTCDay() + 6) % 7);
  const { controls, getTime } = adapters.clock;
  return controls.advance(Date.parse(getTimeInDays(dayCount, 9, 5)) - getTime());
}
