import { MESSAGE_LOADERS } from './messageLoaders';

const DEFAULT_LANGUAGE = 'en';

export const DEFAULT_CONVENTIONS = {
  direction: 'ltr',
  // Reddit Sans has Latin letters only.
  hasAppFont: true,
  // False for a script without case, and where i becomes İ: React Native on iOS would write I.
  canCapitalize: true,
  // True if a 12-hour time is written like '下午 3:00'.
  isPeriodFirst: false,
  // The date style of the month grid's column headings.
  weekdayColumnStyle: 'weekday',
};

const CONVENTIONS_BY_LANGUAGE = {
  ar: {
    ...DEFAULT_CONVENTIONS,
    direction: 'rtl',
    hasAppFont: false,
    canCapitalize: false,
    weekdayColumnStyle: 'weekdayInitial',
  },
  az: { ...DEFAULT_CONVENTIONS, canCapitalize: false },
  ru: { ...DEFAULT_CONVENTIONS, hasAppFont: false },
  tr: { ...DEFAULT_CONVENTIONS, canCapitalize: false, isPeriodFirst: true },
  zh: { ...DEFAULT_CONVENTIONS, hasAppFont: false, canCapitalize: false, isPeriodFirst: true },
};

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

/** @returns {typeof DEFAULT_CONVENTIONS} The same object for every tag of a language. */
export const getConventions = languageTag =>
  CONVENTIONS_BY_LANGUAGE[getLanguage(languageTag)] ?? DEFAULT_CONVENTIONS;
