import { foldDigits, foldText, toSearchKey } from '../../utils/textFolding';
import { normalizePastedText } from '../../utils/textNormalization';
import { isSupportedTimeZone } from '../../utils/zonedTime';
import { getTimeZoneCity } from './cityName';
import { listAbbreviationZones, ZONE_BY_LONG_NAME } from './commonNames';
import { findOffsetZone } from './offsets';
import { findPlaces, listZones } from './placeIndex';

const UTC_OFFSET = /^(?:utc|gmt)? ?([+-]) ?(\d{1,2})(?:[:.]?(\d\d))?$/;
const MAX_QUERY_LENGTH = 80;

/** Returns the result for the IANA `name`, which may be a former name or missing from the index. */
function describeZone(name) {
  const zone = listZones().find(({ names }) => names.includes(name));
  const names = [...new Set([name, ...(zone?.name === name ? zone.names : [])])];
  return { name, names, placeName: getTimeZoneCity(name), countryName: zone?.countryName ?? '' };
}

function listAllZones() {
  return listZones()
    .map(zone => ({ ...zone, placeName: getTimeZoneCity(zone.name) }))
    .sort((first, second) => (first.placeName < second.placeName ? -1 : 1))
    .concat(describeZone('UTC'));
}

function listOffsetZones(query) {
  const [, sign, hours, minutes = 0] = foldText(foldDigits(query)).match(UTC_OFFSET) ?? [];
  const zone = sign && findOffsetZone((sign === '+' ? 1 : -1) * (hours * 60 + Number(minutes)));
  return zone ? [zone] : [];
}

/** Returns the zones for an offset, an abbreviation, a name such as 'Eastern' or an IANA name. */
function listNamedZones(query) {
  const key = toSearchKey(query);
  const longNameZones = Object.entries(ZONE_BY_LONG_NAME)
    .filter(([source]) =>
      [key, `${key} time`].some(text => new RegExp(`^(?:${source})$`).test(text)),
    )
    .map(([, name]) => name);
  const lowerCaseName = query.toLowerCase().replace(/ /g, '_');
  const ianaZones = query.includes('/')
    ? listZones().filter(({ names }) =>
        names.some(name => name.toLowerCase().startsWith(lowerCaseName)),
      )
    : [];
  const abbreviationZones = listAbbreviationZones(key);
  return [
    ...listOffsetZones(query),
    ...abbreviationZones,
    ...longNameZones,
    ...ianaZones.map(({ name }) => name),
  ].map(describeZone);
}

/** Reads the end of `query` as the region or country of its start, as in 'Portland, Maine'. */
function listQualifiedPlaces(query) {
  const words = toSearchKey(query).split(' ');
  return words.slice(1).flatMap((_, index) => {
    const qualifier = words.slice(index + 1).join(' ');
    const places = findPlaces(words.slice(0, index + 1).join(' ')).filter(({ isExact }) => isExact);
    const zoneNames = findPlaces(qualifier).map(({ zone }) => zone.name);
    return places.filter(({ zone }) => qualifier === 'time' || zoneNames.includes(zone.name));
  });
}

function keepFirstOfEachZone(zones) {
  const seenNames = new Set();
  return zones.filter(({ name }) => !seenNames.has(name) && seenNames.add(name));
}

/**
 * Returns `{ name, names, placeName, countryName }` for each zone that `query` can mean, best first.
 * `placeName` is the place that matched. An empty query returns all zones, led by `pinnedNames`.
 */
export function searchTimeZones(query, pinnedNames = []) {
  const text = normalizePastedText(query).trim().slice(0, MAX_QUERY_LENGTH);
  if (!text) {
    return keepFirstOfEachZone([...pinnedNames.map(describeZone), ...listAllZones()]);
  }
  // 'EST' is also in 'Estados Unidos' and 'Hoffman Estates', whose zones would seem to be its own.
  const isAbbreviation = listAbbreviationZones(toSearchKey(text)).length > 0;
  const places = findPlaces(text).filter(({ isIndirect }) => !(isAbbreviation && isIndirect));
  const placeZones = (places.length > 0 ? places : listQualifiedPlaces(text)).map(
    ({ zone }) => zone,
  );
  return keepFirstOfEachZone([...listNamedZones(text), ...placeZones]);
}

/** Returns the first name of `zone` that this phone knows, such as Europe/Kiev for Europe/Kyiv. */
export function findSupportedName(zone) {
  return zone.names.find(isSupportedTimeZone) ?? null;
}
