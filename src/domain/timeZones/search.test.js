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
  ['EST', 'America/New_York'],
  ['ET', 'America/New_York'],
  ['Pacific Time', 'America/Los_Angeles'],
  ['BST', 'Europe/London'],
  ['IST', 'Asia/Kolkata'],
  ['Rio', 'America/Sao_Paulo'],
  ['St Petersburg', 'Europe/Moscow'],
  ['Boston', 'America/New_York'],
  ['Seattle', 'America/Los_Angeles'],
  ['New Delhi', 'Asia/Kolkata'],
  ['Frankfurt', 'Europe/Berlin'],
  ['München', 'Europe/Berlin'],
  ['California', 'America/Los_Angeles'],
  ['Washington', 'America/New_York'],
  ['Birmingham', 'Europe/London'],
  ['Portland', 'America/Los_Angeles'],
  ['Portland Maine', 'America/New_York'],
  ['JFK', 'America/New_York'],
  ['lax', 'America/Los_Angeles'],
  ['LA', 'America/Los_Angeles'],
  ['UTC+9', 'Etc/GMT-9'],
  ['ＵＴＣ＋９', 'Etc/GMT-9'],
  ['UTC\u00a0–٥', 'Etc/GMT+5'],
  ['Atlantic', 'America/Halifax'],
  ['GMT+5:30', 'Asia/Kolkata'],
  ['Londres', 'Europe/London'],
  ['Deutschland', 'Europe/Berlin'],
  ['Москва', 'Europe/Moscow'],
  ['北京', 'Asia/Shanghai'],
  ['القاهرة', 'Africa/Cairo'],
  ['Bakı', 'Asia/Baku'],
])('the query %p finds %s first', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test('an abbreviation matches no translated name and no later word of a name', () => {
  expect(searchNames('EST')).not.toContain('America/Chicago');
});

test('a result names the place that matched and its country', () => {
  expect(searchTimeZones('St Petersburg').slice(0, 2)).toMatchObject([
    { placeName: 'Saint Petersburg', countryName: 'Russia' },
    { name: 'America/New_York', placeName: 'St. Petersburg', countryName: 'United States' },
  ]);
});

test('the zones of a country are named by their cities', () => {
  expect(searchTimeZones('USA').slice(0, 2)).toMatchObject([
    { placeName: 'New York' },
    { placeName: 'Chicago' },
  ]);
});

test('a region in two zones gives both, the more populous first', () => {
  expect(searchNames('Texas').slice(0, 2)).toEqual(['America/Chicago', 'America/Denver']);
});

test('a daylight-saving abbreviation finds its zone', () => {
  expect(searchNames('PDT')).toContain('America/Los_Angeles');
});

test.each(['Xyzzy', '12', '|', '🙂', '[a-z]*'])('the query %p finds nothing', query => {
  expect(searchNames(query)).toEqual([]);
});

test('an empty query lists the pinned zones first and every zone once', () => {
  const names = searchNames('', ['Asia/Tokyo', 'Europe/London', 'Asia/Tokyo']);

  expect(names.slice(0, 3)).toEqual(['Asia/Tokyo', 'Europe/London', 'Africa/Abidjan']);
  expect(new Set(names).size).toBe(names.length);
});

test('a pinned alias keeps its name and takes the country of its group', () => {
  const [zone] = searchTimeZones('', ['America/Detroit']);

  expect(zone).toMatchObject({ placeName: 'Detroit', countryName: 'United States' });
  expect(findSupportedName(zone)).toBe('America/Detroit');
});

test('a pinned zone that the list lacks can be selected', () => {
  const [zone] = searchTimeZones('', ['Etc/GMT+3']);

  expect(findSupportedName(zone)).toBe('Etc/GMT+3');
});

test('a name that the phone does not know falls back to an alias', () => {
  expect(findSupportedName({ names: ['Europe/Renamed', 'Europe/Kiev'] })).toBe('Europe/Kiev');
});
