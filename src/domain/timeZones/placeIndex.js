// scripts/timeZones/generateIndex.js writes places.json:
// - `zones`: 'COUNTRY name alias…'.
// - `places`: 'label|KCCWWZ|key;alias…', with the kind K, the country CC, the weight WW (10 × log10
//   of the population) and the zone's index Z. An empty first key is the label in lower case.
// - `nonLatinKeys`: 'alias;…;|index of the place'. Apart, so that Hermes stores the rest as ASCII.
import { toSearchKey } from '../../utils/textFolding';

const AIRPORT_KIND = 'a';
const MAX_MATCH_COUNT = 400;
const MIN_ALIAS_PREFIX_LENGTH = 3;
// In units of weight: 10 counts as much as ten times the population.
const BONUS = { name: 15, alias: 9, firstWord: 6, namePrefix: 0, laterWord: -8, aliasPrefix: -15 };
// A place of 500,000 people. Smaller ones include Bath and Reading, as in '7pm bath time'.
const MIN_WEIGHT_IN_TEXT = 57;

let cachedIndex;

function createSearchLine(place, placeIndex) {
  const [label, , keys] = place.split('|');
  const hasNameKey = keys !== '' && keys[0] !== ';';
  return `\n${hasNameKey ? '' : label.toLowerCase()}${keys};|${placeIndex}`;
}

// The data is evaluated on first use, because most alarms name no zone.
function getIndex() {
  if (!cachedIndex) {
    const { countryNames, zones, places, nonLatinKeys } = require('./places.json');
    cachedIndex = {
      countryNames,
      places,
      zones: zones.map(zone => {
        const [countryCode, ...names] = zone.split(' ');
        return { name: names[0], names, countryName: countryNames[countryCode] ?? '' };
      }),
      searchText: `${places.map(createSearchLine).join('')}\n;${nonLatinKeys.join('\n;')}\n`,
    };
  }
  return cachedIndex;
}

/** Returns every zone as `{ name, names, countryName }`. `names` includes its former names. */
export function listZones() {
  return getIndex().zones;
}

function readPlace(placeIndex) {
  const { places, zones, countryNames } = getIndex();
  const [placeName, codes] = places[placeIndex].split('|');
  return {
    zone: { ...zones[codes.slice(5)], placeName, countryName: countryNames[codes.slice(1, 3)] },
    isAirport: codes[0] === AIRPORT_KIND,
    weight: Number(codes.slice(3, 5)),
  };
}

/** Returns the key of `BONUS` for `key` found at `start`, or null inside a word. */
function classifyMatch(searchText, start, key) {
  const [previous, next] = [searchText[start - 1], searchText[start + key.length]];
  if (previous === '\n') {
    return { ';': 'name', ' ': 'firstWord' }[next] ?? 'namePrefix';
  }
  if (previous === ';') {
    return next === ';' ? 'alias' : key.length >= MIN_ALIAS_PREFIX_LENGTH && 'aliasPrefix';
  }
  const isInName =
    previous === ' ' && searchText.lastIndexOf(';', start) < searchText.lastIndexOf('\n', start);
  return isInName && 'laterWord';
}

/**
 * Returns `{ zone, score, weight, isExact, isIndirect }` for the places that match `query`, best
 * first. An indirect match is the start of an alias or of a later word.
 */
export function findPlaces(query) {
  const key = toSearchKey(query);
  const { searchText } = getIndex();
  const matches = [];
  let start = key ? searchText.indexOf(key) : -1;
  // The places are in descending order of weight, so the limit drops the smallest.
  for (
    ;
    start >= 0 && matches.length < MAX_MATCH_COUNT;
    start = searchText.indexOf(key, start + 1)
  ) {
    const matchKind = classifyMatch(searchText, start, key);
    if (matchKind) {
      const place = readPlace(
        searchText.slice(searchText.indexOf('|', start) + 1, searchText.indexOf('\n', start)),
      );
      const isExact = matchKind === 'name' || matchKind === 'alias';
      // An airport is found by its whole code, and leads when that is typed in capitals.
      const codeBonus = place.isAirport && query.trim() === key.toUpperCase() ? BONUS.name : 0;
      if (isExact || !place.isAirport) {
        const isIndirect = matchKind === 'aliasPrefix' || matchKind === 'laterWord';
        const score = place.weight + BONUS[matchKind] + codeBonus;
        matches.push({ ...place, isExact, isIndirect, score });
      }
    }
  }
  return matches.sort((first, second) => second.score - first.score);
}

/** Returns the zone of the large city, region or country called exactly `placeName`, or null. */
export function findPlaceZone(placeName) {
  const match = findPlaces(placeName).find(
    ({ isExact, weight }) => isExact && weight >= MIN_WEIGHT_IN_TEXT,
  );
  return match?.zone.name ?? null;
}
