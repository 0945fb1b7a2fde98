// A test without a store reads no device locale, and a test with one may have changed the language.
import { activateLanguage } from '../../../src/localization/i18n';

activateLanguage('en');
beforeEach(() => activateLanguage('en'));
