import { describeLink } from './description';

const SAFE_LINKS = 'https://eur02.safelinks.protection.outlook.com/?url=';

test.each([
  ['https://us02web.zoom.us/j/1', 'video', 'Zoom', 'us02web.zoom.us'],
  ['msteams:/l/meetup-join/19%3a1/0', 'video', 'Teams', 'msteams'],
  ['https://www.example.org/a', 'web', 'example.org', 'example.org'],
  ['https://www.google.com/maps/search/?api=1&query=Room%204', 'location', 'Room 4', 'google.com'],
  ['https://www.google.com/maps/place/Town+Hall/@1,2', 'location', 'Town Hall', 'google.com'],
  ['https://maps.app.goo.gl/Example1', 'location', 'Google Maps', 'maps.app.goo.gl'],
  [`${SAFE_LINKS}https%3A%2F%2Fexample.org`, 'web', 'example.org', 'example.org'],
  [
    'https://eur02.safelinks.protection.outlook.com/#?url=https%3A%2F%2Fzoom.us%2Fj%2F1',
    'web',
    'eur02.safelinks.protection.outlook.com',
    'eur02.safelinks.protection.outlook.com',
  ],
  [
    `${SAFE_LINKS}https%3A%2F%2Fexample.org#&url=https%3A%2F%2Fzoom.us%2Fj%2F1`,
    'web',
    'example.org',
    'example.org',
  ],
  ['https://zoom.us@example.org/j/1', 'web', 'example.org', 'example.org'],
  ['https://z\u043e\u043em.us/j/1', 'web', 'xn--zm-fmca.us', 'xn--zm-fmca.us'],
  ['https://google.com.de/url?q=https://zoom.us/j/1', 'web', 'google.com.de', 'google.com.de'],
  ['https://google.com.de/maps', 'web', 'google.com.de', 'google.com.de'],
  [
    'https://google.com/url?url=https://zoom.us/j/1&q=https://example.org',
    'web',
    'google.com',
    'google.com',
  ],
  ['damaged', 'web', 'damaged', 'damaged'],
])('%s is a %s link labelled %s', (url, kind, label, host) => {
  expect(describeLink(url)).toEqual({ kind, label, host });
});
