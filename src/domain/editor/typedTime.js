// A time typed on the numeric keyboard: '9', '930', '0930' or '2130'.

// The number of hour digits to try, in order, for each number of typed digits.
const HOUR_LENGTHS_BY_DIGIT_COUNT = { 1: [1], 2: [2, 1], 3: [1, 2], 4: [2] };

/**
 * Returns `{ text, hour, minute }`, or null when `digits` are not the start of a time. `text` has
 * the colon. `periodStartHour` is 0 or 12 on a 12-hour clock and otherwise null; it applies to the
 * hours 1 to 12 without a leading zero.
 */
export function parseTypedTime(digits, periodStartHour) {
  const candidates = (HOUR_LENGTHS_BY_DIGIT_COUNT[digits.length] ?? []).map(hourLength => {
    const [hourText, minuteText] = [digits.slice(0, hourLength), digits.slice(hourLength)];
    return {
      text: minuteText ? `${hourText}:${minuteText}` : hourText,
      hour: Number(hourText),
      minute: Number(minuteText.padEnd(2, '0')),
    };
  });
  const time = candidates.find(({ hour, minute }) => hour < 24 && minute < 60);
  if (!time) {
    return null;
  }
  const hasPeriod = periodStartHour !== null && time.hour <= 12 && !digits.startsWith('0');
  return hasPeriod ? { ...time, hour: periodStartHour + (time.hour % 12) } : time;
}
