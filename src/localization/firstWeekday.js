import { getRegion } from './languages';

// From the week data of Unicode CLDR 48. Hermes has no Intl.Locale, and so no `weekInfo.firstDay`.
const SUNDAY_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const REGIONS_BY_WEEKDAY = new Map([
  [0, SUNDAY_REGIONS],
  [5, 'MV'],
  [6, 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'],
]);
const MONDAY = 1;

/** Returns the first day of the week in the region of `languageTag`. Sunday is 0. */
export function getFirstWeekday(languageTag) {
  const region = getRegion(languageTag);
  const entry = [...REGIONS_BY_WEEKDAY].find(([, regions]) => regions.split(' ').includes(region));
  return entry?.[0] ?? MONDAY;
}
