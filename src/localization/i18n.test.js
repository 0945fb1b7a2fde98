import russianSettings from './ru/settings.json';
import { activateLanguage, i18n } from './i18n';

test('a key without a message logs an error in tests', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});

  i18n.t('common.unknownKey');

  expect(logError).toHaveBeenCalledWith(expect.stringContaining('key=common.unknownKey'));
});

test('only the active language is loaded', () => {
  jest.isolateModules(() => {
    const freshModule = require('./i18n');

    freshModule.activateLanguage('de');

    expect(Object.keys(freshModule.i18n.store.data)).toEqual(['de']);
  });
});

test.each([
  [21, 'one'],
  [22, 'few'],
  [25, 'many'],
])('without Intl.PluralRules, %i takes the Russian form %s', (count, form) => {
  jest.replaceProperty(globalThis, 'Intl', { NumberFormat: Intl.NumberFormat });
  jest.isolateModules(() => {
    const freshModule = require('./i18n');
    freshModule.activateLanguage('ru');

    expect(freshModule.i18n.t('settings.fileCount', { count })).toBe(
      russianSettings[`fileCount_${form}`].replace('{{count}}', count),
    );
  });
  jest.restoreAllMocks();
});

test('a value is not escaped', () => {
  expect(i18n.t('alert.openHost', { host: 'Q&A <4>' })).toBe('Open Q&A <4>');
});

describe('in Arabic', () => {
  beforeEach(() => activateLanguage('ar'));

  test('the groups of a passcode keep their order', () => {
    expect(i18n.t('notification.passcode', { passcode: '123 456' })).toContain(
      '\u2068123 456\u2069',
    );
  });

  test('a message that starts with a Latin value runs right to left', () => {
    expect(i18n.t('alert.labelAndHost', { label: 'Zoom', host: 'zoom.us' })).toMatch(/^\u200F/);
  });

  test('an offset stays attached to UTC', () => {
    expect(i18n.t('editor.zone.offset', { offset: '+5:30' })).toMatch(/[^\u2068]\+5:30/);
  });
});
