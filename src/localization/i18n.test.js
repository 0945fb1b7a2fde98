import { i18n } from './i18n';

test('a key without a message logs an error in tests', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});

  i18n.t('common.unknownKey');

  expect(logError).toHaveBeenCalledWith(expect.stringContaining('key=common.unknownKey'));
});
