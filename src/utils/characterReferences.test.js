import { decodeCharacterReferences } from './characterReferences';

test.each([
  ['Q&amp;A &amp; R&amp;D', 'Q&A & R&D'],
  ['caf&eacute; &#8217; &#x1F600;', 'café ’ 😀'],
  ['&amp;lt;', '&lt;'],
  ['?a=1&copy=2&&b', '?a=1&copy=2&&b'],
  ['&unknown; &', '&unknown; &'],
  ['', ''],
])('decodes %j to %j', (text, expectedText) => {
  expect(decodeCharacterReferences(text)).toBe(expectedText);
});
