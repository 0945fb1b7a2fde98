// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isolateValue, markRightToLeft } from './bidirectionalText';
import { getConventions } from './languages';
import { MESSAGE_LOADERS } from './messageLoaders';

/** Has no language until `activateLanguage`, which the store calls before any saga needs text. */
export const i18n = createInstance();

const isRightToLeft = () => getConventions(i18n.language).direction === 'rtl';

const directionProcessor = {
  type: 'postProcessor',
  name: 'direction',
  process: message => (isRightToLeft() ? markRightToLeft(message) : message),
};

i18n
  .use(initReactI18next)
  .use(directionProcessor)
  .init({
    resources: {},
    // Every language is complete (messages.test.js), so English need not be loaded beside it.
    fallbackLng: false,
    // Background handlers translate before any component mounts.
    initAsync: false,
    // No HTML is escaped: Text does not parse it, and the notification adapter escapes its payload.
    interpolation: { escape: value => (isRightToLeft() ? isolateValue(value) : value) },
    postProcess: directionProcessor.name,
  });

/** Prepares a user's `text`, which may be in any script, to start a line of the app's language. */
export const isolateLeadingText = text =>
  isRightToLeft() ? markRightToLeft(isolateValue(text)) : text;

/** Loads the messages of `language` and switches to them, synchronously. */
export function activateLanguage(language) {
  if (language !== i18n.language) {
    i18n.addResourceBundle(language, 'translation', MESSAGE_LOADERS[language]());
    i18n.changeLanguage(language);
  }
}
