import { isSupportedTimeZone } from '../../utils/zonedTime';

// The zone list has places only.
const UTC_ZONE = {
  name: 'UTC',
  group: ['Etc/UTC'],
  countryName: 'Coordinated Universal Time',
  mainCities: [],
  abbreviation: 'GMT',
};
// Country names in common use that the zone list lacks.
const COUNTRY_ALIASES = {
  AE: ['UAE'],
  GB: ['UK', 'Britain', 'England', 'Scotland', 'Wales'],
  NL: ['Holland'],
  US: ['USA'],
};
// Unicode normalization does not decompose these letters.
const LETTER_REPLACEMENTS = { æ: 'ae', ð: 'd', ħ: 'h', ı: 'i', ł: 'l', ø: 'o', ß: 'ss' };

let cachedZones;

function toSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’.]/g, '')
    .replace(/[æðħıłøß]/g, letter => LETTER_REPLACEMENTS[letter])
    .replace(/[\s_/,()-]+/g, ' ')
    .trim();
}

export function getTimeZoneCity(timeZone) {
  return timeZone.split('/').pop().replace(/_/g, ' ');
}

function createZone({ name, group = [], countryName = '', mainCities = [], ...details }) {
  const names = [name, ...group];
  const city = getTimeZoneCity(name);
  const keywords = [
    city,
    countryName,
    ...mainCities,
    ...names.map(getTimeZoneCity),
    ...(COUNTRY_ALIASES[details.countryCode] ?? []),
    details.countryCode,
    details.abbreviation,
    details.dstAbbreviation,
    details.alternativeName,
    name,
  ]
    .filter(Boolean)
    .map(toSearchText);
  const [cityKeyword] = keywords;
  const otherCities = mainCities.filter(other => !toSearchText(other).startsWith(cityKeyword));
  return { name, names, city, countryName, otherCities, cityKeyword, keywords };
}

function getZones() {
  // The list is evaluated on first use, which keeps it out of the app's start-up.
  cachedZones ??= [UTC_ZONE, ...require('@vvo/tzdb/raw-time-zones.json')]
    .map(createZone)
    .map(zone => ({ ...zone, searchText: ` ${zone.keywords.join(' ')}` }))
    .sort((first, second) => (first.cityKeyword < second.cityKeyword ? -1 : 1));
  return cachedZones;
}

/** Returns the entry for `name`, which may be an alias or missing from the zone list. */
function getZone(name) {
  const zone = getZones().find(({ names }) => names.includes(name)) ?? createZone({ name });
  return { ...zone, name, names: [name], city: getTimeZoneCity(name) };
}

function getRank(zone, queryText) {
  if (zone.cityKeyword === queryText) {
    return 0;
  }
  if (zone.keywords.includes(queryText)) {
    return 1;
  }
  return zone.cityKeyword.startsWith(queryText) ? 2 : 3;
}

/**
 * Returns the zones in which every word of `query` starts a city, country, zone name or
 * abbreviation, best first. An empty query returns all zones, led by `pinnedNames`.
 */
export function searchTimeZones(query, pinnedNames = []) {
  const queryText = toSearchText(query);
  if (!queryText) {
    const otherZones = getZones().filter(({ name }) => !pinnedNames.includes(name));
    return [...Array.from(new Set(pinnedNames), getZone), ...otherZones];
  }
  const wordStarts = queryText.split(' ').map(word => ` ${word}`);
  return getZones()
    .filter(zone => wordStarts.every(wordStart => zone.searchText.includes(wordStart)))
    .sort((first, second) => getRank(first, queryText) - getRank(second, queryText));
}

/** Returns the first name of `zone` that this phone knows, such as Europe/Kiev for Europe/Kyiv. */
export function findSupportedName(zone) {
  return zone.names.find(isSupportedTimeZone) ?? null;
}
