import { i18n } from '../src/localization/i18n';

/** Logs an error for each key without a message, which fails a test or a browser script. */
export function reportMissingMessages() {
  i18n.options.saveMissing = true;
  i18n.options.missingKeyHandler = (_languages, _namespace, key) =>
    console.error(`src/localization has no message for key=${key}`);
}
