import { chooseLanguageTag, getLanguage } from './languages';

test.each([
  [['de-AT', 'en-US'], 'de'],
  [['en-DE', 'de-DE'], 'en'],
  [['uk-UA', 'fr-FR', 'en-US'], 'fr'],
  [['pt-BR'], 'en'],
  [['zh-Hans-HK'], 'zh'],
  [['zh-CN'], 'zh'],
  [['zh-TW'], 'en'],
  [['zh-Hant-CN'], 'en'],
  [['zh-Hant-TW', 'zh-Hans-TW'], 'zh'],
])('a phone that prefers %j shows %s', (languageTags, expectedLanguage) => {
  expect(getLanguage(chooseLanguageTag(languageTags))).toBe(expectedLanguage);
});
