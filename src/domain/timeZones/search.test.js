import { findSupportedName, searchTimeZones } from './search';

function searchNames(query, pinnedNames) {
  return searchTimeZones(query, pinnedNames).map(zone => zone.name);
}

test.each([
  ['Tokyo', 'Asia/Tokyo'],
  ['  tok', 'Asia/Tokyo'],
  ['Osaka', 'Asia/Tokyo'],
  ['JAPAN', 'Asia/Tokyo'],
  ['jst', 'Asia/Tokyo'],
  ['new york', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['Paris, France', 'Europe/Paris'],
  ['India', 'Asia/Kolkata'],
  ['Calcutta', 'Asia/Kolkata'],
  ['sao paulo', 'America/Sao_Paulo'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['Zürich', 'Europe/Zurich'],
  ['İstanbul', 'Europe/Istanbul'],
  ['lodz', 'Europe/Warsaw'],
  ['St. John’s', 'America/St_Johns'],
  ['U.K.', 'Europe/London'],
  ['utc', 'UTC'],
])('the query %p finds %s first', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test('a daylight-saving abbreviation finds its zone', () => {
  expect(searchNames('PDT')).toContain('America/Los_Angeles');
});

test.each(['Atlantis', '東京', '🙂', '[a-z]*'])('the query %p finds nothing', query => {
  expect(searchNames(query)).toEqual([]);
});

test('an empty query lists the pinned zones first and every zone once', () => {
  const names = searchNames('', ['Asia/Tokyo', 'Europe/London', 'Asia/Tokyo']);

  expect(names.slice(0, 3)).toEqual(['Asia/Tokyo', 'Europe/London', 'Africa/Abidjan']);
  expect(new Set(names).size).toBe(names.length);
});

test('a pinned alias keeps its name and takes the country of its group', () => {
  const [zone] = searchTimeZones('', ['America/Detroit']);

  expect(zone).toMatchObject({ city: 'Detroit', countryName: 'United States' });
  expect(findSupportedName(zone)).toBe('America/Detroit');
});

test('a pinned zone that the list lacks can be selected', () => {
  const [zone] = searchTimeZones('', ['Etc/GMT+3']);

  expect(findSupportedName(zone)).toBe('Etc/GMT+3');
});

test('a name that the phone does not know falls back to an alias', () => {
  expect(findSupportedName({ names: ['Europe/Renamed', 'Europe/Kiev'] })).toBe('Europe/Kiev');
});
