import { detectLinks } from './detection';

const ZOOM = 'https://example.zoom.us/j/0005550001';

function detectUrls(source) {
  return detectLinks(source).map(link => link.url);
}

function detectMapQuery(location) {
  const [link] = detectLinks({ location });
  return link ? new URL(link.url).searchParams.get('query') : null;
}

describe('location', () => {
  test.each([
    'Smith & Sons #4, 50% off? 1+1',
    'Café Zoë, Straße 3',
    '東京都千代田区1-1',
    "St.Mary's Hospital, Bldg.A",
    'Zoom Café',
    'Crypto.com Arena, 1 Example Street',
    'The Link, 12 High Street',
    'Main Hall, 1 High Street, or Microsoft Teams',
    'Meeting room 2',
    'Salle visio 2',
    'Riverside',
    'Room:4',
    '48.8584, 2.2945',
    'Hall A; second floor',
  ])('%s is a map search', location => {
    expect(detectMapQuery(location)).toBe(location);
  });

  test.each([
    ['Microsoft Teams Meeting; Room 4', 'Room 4'],
    ['Room 4 / Zoom', 'Room 4'],
    ['Example Hall\r\n1 High Street\n', 'Example Hall, 1 High Street'],
    ['Hall \ud83d', 'Hall '],
  ])('%j searches for %j', (location, expectedQuery) => {
    expect(detectMapQuery(location)).toBe(expectedQuery);
  });

  test.each([
    'Zoom',
    'Zoom Meeting (link below)',
    'Zoom - link in email',
    'Teams link will be emailed',
    'Google Meet',
    'Google Meet (instructions in description)',
    'Собрание Microsoft Teams',
    'Spotkanie w aplikacji Microsoft Teams',
    'Web conference',
    'See description',
    'To be confirmed',
    'In person',
    'Online',
    'Собрание Skype',
    'Çevrim içi',
    'عن بعد',
    'Consultation vidéo',
    'Livestorm',
    'integrations:zoom',
    'Virtual - see notes',
    'Cisco Webex Meeting',
    'Skype for Business',
    'Microsoft Teams-Besprechung',
    'Réunion Microsoft Teams',
    'Microsoft Teams 会議',
    'Zoom ID: 000 555 0001',
    'Phone call',
    'Telefonkonferenz',
    'Appel téléphonique',
    'Llamada telefónica',
    'Chiamata telefonica',
    'По телефону',
    'Телефонный звонок',
    'Telefon görüşmesi',
    'Telefon zəngi',
    'مكالمة هاتفية',
    '电话',
    'TBD',
    'N/A',
    '-',
    '+1 (202) 555-0143',
    'mira@example.org',
  ])('%s is no map search', location => {
    expect(detectMapQuery(location)).toBeNull();
  });

  test.each(['Example.com', 'Online at example.com Room 4'])('%s is a web link', location => {
    expect(detectUrls({ location })).toEqual(['https://example.com']);
  });

  test('text beside a URL is no map search', () => {
    expect(detectUrls({ location: `Room 4 or ${ZOOM}` })).toEqual([ZOOM]);
  });

  test.each([
    'https://maps.google.com/?q=10.1,20.2',
    'https://www.google.co.uk/maps/dir//Example+Hall',
    'https://goo.gl/maps/Example1',
    'https://maps.apple.com/?address=1%20High%20Street',
    'https://www.openstreetmap.org/#map=17/10.1/20.2',
  ])('%s is a location link', url => {
    expect(detectLinks({ notes: url })).toEqual([{ url, kind: 'location', origin: 'notes' }]);
  });
});
