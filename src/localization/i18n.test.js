import { i18n } from './i18n';

const PLURAL_SUFFIX = /_(zero|one|other)$/;

function listKeys(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string' ? prefix + name : listKeys(value, `${prefix}${name}.`),
  );
}

test('every plural message has the forms one and other', () => {
  const keys = listKeys(i18n.getResourceBundle('en', 'translation'));

  const expectedKeys = keys
    .filter(key => PLURAL_SUFFIX.test(key))
    .flatMap(key => ['_one', '_other'].map(suffix => key.replace(PLURAL_SUFFIX, suffix)));

  expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
});

test('a key without a message logs an error in tests', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});

  i18n.t('common.unknownKey');

  expect(logError).toHaveBeenCalledWith(expect.stringContaining('key=common.unknownKey'));
});
