import { i18n } from '../localization/i18n';
import { getConventions, getFormatLocale, getLanguage } from '../localization/languages';
import { addDaysToDateKey, getDateKey, getWallClock } from './zonedTime';

const OPTIONS_BY_DATE_STYLE = {
  day: { weekday: 'short', month: 'long', day: 'numeric' },
  dayWithYear: { weekday: 'short', month: 'long', day: 'numeric', year: 'numeric' },
  fullDay: { weekday: 'long', month: 'long', day: 'numeric' },
  shortDayWithWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  monthDay: { month: 'long', day: 'numeric' },
  shortDay: { month: 'short', day: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  monthName: { month: 'short' },
  weekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
};

export const padTwoDigits = number => String(number).padStart(2, '0');

/** Returns formatters bound to a device locale. Intl objects are created on first use and kept. */
export function createTimeFormat({ timeZone, uses24HourClock, languageTag }) {
  const formatterByDateStyle = new Map();
  const locale = getFormatLocale(languageTag);
  const { isPeriodFirst } = getConventions(languageTag);

  /** `dateStyle` is a key of OPTIONS_BY_DATE_STYLE. */
  function formatDateKey(dateKey, dateStyle = 'day') {
    if (!formatterByDateStyle.has(dateStyle)) {
      // A date key parses as midnight UTC.
      const options = { ...OPTIONS_BY_DATE_STYLE[dateStyle], timeZone: 'UTC' };
      formatterByDateStyle.set(dateStyle, new Intl.DateTimeFormat(locale, options));
    }
    return formatterByDateStyle.get(dateStyle).format(Date.parse(dateKey));
  }

  /** Returns 'Today', 'Tomorrow', 'Yesterday' or the date, with its year outside the current one. */
  function formatRelativeDay(dateKey, todayKey, dateStyle = 'day') {
    switch (dateKey) {
      case todayKey:
        return i18n.t('common.today');
      case addDaysToDateKey(todayKey, 1):
        return i18n.t('common.tomorrow');
      case addDaysToDateKey(todayKey, -1):
        return i18n.t('common.yesterday');
      default:
        return formatDateKey(
          dateKey,
          dateKey.slice(0, 4) === todayKey.slice(0, 4) ? dateStyle : 'dayWithYear',
        );
    }
  }

  /** For a date that stands alone. Many languages write weekdays and months in lower case. */
  function capitalizeDate(text) {
    return text[0].toLocaleUpperCase(getLanguage(languageTag)) + text.slice(1);
  }

  /** Returns `{ digits: '9:55', period: 'AM' }`. `period` is null on a 24-hour clock. */
  function formatClockParts(timestamp, clockTimeZone = timeZone) {
    const { hour, minute } = getWallClock(timestamp, clockTimeZone);
    if (uses24HourClock) {
      return { digits: `${padTwoDigits(hour)}:${padTwoDigits(minute)}`, period: null };
    }
    const period = hour < 12 ? i18n.t('common.am') : i18n.t('common.pm');
    return { digits: `${hour % 12 || 12}:${padTwoDigits(minute)}`, period };
  }

  function formatClockTime(timestamp, clockTimeZone = timeZone) {
    const { digits, period } = formatClockParts(timestamp, clockTimeZone);
    return (isPeriodFirst ? [period, digits] : [digits, period]).filter(Boolean).join(' ');
  }

  /** Returns, for example, 'Tomorrow, 2:00 PM'. */
  function formatDayAndTime(timestamp, todayKey) {
    return i18n.t('common.dayAndTime', {
      day: formatRelativeDay(getDateKey(timestamp, timeZone), todayKey),
      time: formatClockTime(timestamp),
    });
  }

  return {
    timeZone,
    uses24HourClock,
    languageTag,
    formatDateKey,
    formatRelativeDay,
    capitalizeDate,
    formatClockParts,
    formatClockTime,
    formatDayAndTime,
  };
}
