import { normalizeLink } from './validation';

test.each([
  ['https://example.org/call', 'https://example.org/call'],
  ['http://example.org', 'http://example.org'],
  ['example.org', 'https://example.org'],
  ['example.org:8443/a?b=c#d', 'https://example.org:8443/a?b=c#d'],
  ['example.org/@mira', 'https://example.org/@mira'],
  ['  https://example.org/a \r\n', 'https://example.org/a'],
  ['< https://example.org/a >', 'https://example.org/a'],
  ['"https://example.org/a"', 'https://example.org/a'],
  ['\ufeff\u202ahttps://example.org/a\u202c\u00a0', 'https://example.org/a'],
  ['“https://example.org/a”', 'https://example.org/a'],
  ['‘example.org/a’', 'https://example.org/a'],
  ['HTTPS://Example.ORG/Path?pwd=AbC', 'https://example.org/Path?pwd=AbC'],
  ['Bücher.example/ü', 'https://bücher.example/ü'],
  ['пример.рф', 'https://пример.рф'],
  ['http://192.0.2.1:8080/a', 'http://192.0.2.1:8080/a'],
  ['https://https://zoom.us/j/1', 'https://zoom.us/j/1'],
  ['http://HTTPS://https://example.org', 'https://example.org'],
  ['ZoomMtg://zoom.us/join?confno=1', 'zoommtg://zoom.us/join?confno=1'],
  ['msteams:/l/meetup-join/19%3a1/0', 'msteams:/l/meetup-join/19%3a1/0'],
  ['facetime:mira@example.org', 'facetime:mira@example.org'],
])('%j is stored as %s', (text, expectedUrl) => {
  expect(normalizeLink(text)).toBe(expectedUrl);
});

test.each([
  null,
  '',
  ' ',
  'foo',
  'foo bar',
  '3.14',
  'example.org and more',
  'https://example.org/a\nhttps://example.org/b',
  'https://',
  'https://.',
  'https://https//zoom.us/j/1',
  'https://file:///etc/hosts',
  'https://example..org',
  'https://example.org,a',
  'https://example.org:99999',
  'https:example.org',
  'https://mira.whereby.com\\@example.org/a',
  'mira.whereby.com\\.example.org',
  `https://${'会'.repeat(70)}.example`,
  'htps://example.org',
  '//example.org',
  'mira@example.org',
  'mailto:mira@example.org',
  'tel:+12025550143',
  // eslint-disable-next-line no-script-url
  'JavaScript:alert(1)',
  'java\tscript:alert(1)',
  'file:///etc/hosts',
  'data:text/html,a',
  'intent://example.org#Intent;end',
  'constructor:example',
  'zoommtg://',
])('%j is invalid', text => {
  expect(normalizeLink(text)).toBeNull();
});

test.each([
  [8192, true],
  [8193, false],
])('validity of a link of %d characters is %s', (length, isValid) => {
  expect(normalizeLink('https://example.org/'.padEnd(length, 'a')) !== null).toBe(isValid);
});
