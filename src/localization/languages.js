import { MESSAGE_LOADERS } from './messageLoaders';

export const DEFAULT_LANGUAGE = 'en';

const RIGHT_TO_LEFT_LANGUAGES = ['ar'];
const PERIOD_FIRST_LANGUAGES = ['tr', 'zh'];

// Both systems treat Traditional Chinese as a language of its own, and so do their own prompts.
const TRADITIONAL_CHINESE_TAG = /^zh-(Hant|HK|MO|TW)\b/;

function findLanguage(languageTag) {
  const [language] = languageTag.split('-');
  const isTranslated = language in MESSAGE_LOADERS && !TRADITIONAL_CHINESE_TAG.test(languageTag);
  return isTranslated ? language : undefined;
}

/** Returns the first of the user's `languageTags` that has a translation, or else the first. */
export const chooseLanguageTag = languageTags => languageTags.find(findLanguage) ?? languageTags[0];

/** Returns the language of the app's text: 'de' for 'de-AT', and 'en' for 'pt-BR'. */
export const getLanguage = languageTag => findLanguage(languageTag) ?? DEFAULT_LANGUAGE;

/** Returns 'AT' for 'de-AT' and 'CN' for 'zh-Hans-CN'. Undefined for a tag without a region. */
export const getRegion = languageTag => /-([A-Z]{2})\b/.exec(languageTag)?.[1];

/**
 * Returns the locale for Intl.DateTimeFormat: the app's language, the phone's region, the calendar
 * of the month grid and the digits of the time wheel. Hermes on iOS applies the `-u-` extension
 * but not the equivalent options.
 */
export function getFormatLocale(languageTag) {
  const subtags = [getLanguage(languageTag), getRegion(languageTag)].filter(Boolean);
  return `${subtags.join('-')}-u-ca-gregory-nu-latn`;
}

export const getDirection = languageTag =>
  RIGHT_TO_LEFT_LANGUAGES.includes(getLanguage(languageTag)) ? 'rtl' : 'ltr';

/** True if a 12-hour time is written with its day period first, as in '下午 3:00'. */
export const hasPeriodFirst = languageTag =>
  PERIOD_FIRST_LANGUAGES.includes(getLanguage(languageTag));
