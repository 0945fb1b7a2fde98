// The native projects must show the text of src/localization/<language>/native.json.
import plist from 'plist';
import { buildResources, buildStringsTables } from '../../scripts/localization/generateResources';
import { listFiles, readText } from '../support/projectFiles';
import { findCaptures } from '../support/swiftSource';

const englishTables = buildStringsTables('en');
const intentsSource = listFiles('ios/OnTheDot', '.swift').map(readText).join('\n');

const listKeys = pairs => new Set(pairs.map(([key]) => key));

test.each(buildResources())(
  '%s is current (update it with `npm run generate:localization`)',
  (filePath, expectedContent) => {
    expect(readText(filePath)).toBe(expectedContent);
  },
);

test('the usage strings of Info.plist are the English ones', () => {
  const infoPlist = plist.parse(readText('ios/OnTheDot/Info.plist'));

  const usageEntries = Object.entries(infoPlist).filter(([key]) => /UsageDescription$/.test(key));

  expect(Object.fromEntries(usageEntries)).toEqual(Object.fromEntries(englishTables.InfoPlist));
});

test('every text of an App Intent is a key of Localizable.strings', () => {
  const texts = findCaptures(intentsSource, /(?:Resource =|[tT]itle:|Dialog:) "(.*?)"/g);

  expect(new Set(texts)).toEqual(listKeys(englishTables.Localizable));
});

test('every Siri phrase is a key of AppShortcuts.strings', () => {
  const phrases = findCaptures(intentsSource, /"(.*\\\(\.applicationName\).*)"/g).map(phrase =>
    phrase.replace('\\(.applicationName)', '{{applicationName}}'),
  );

  expect(new Set(phrases)).toEqual(listKeys(englishTables.AppShortcuts));
});
