import { NativeModules } from 'react-native';
import { getWallClock } from '../../src/utils/zonedTime';

const NOON_UTC = Date.parse('2027-07-10T12:00:00Z');

NativeModules.RNLocalize = {
  getTimeZone: jest.fn(),
  uses24HourClock: () => true,
  getLocales: () => [{ languageTag: 'en-GB' }],
};

function readTimeZone(zoneId) {
  NativeModules.RNLocalize.getTimeZone.mockReturnValue(zoneId);
  const { createDeviceLocale } = require('../../src/adapters/device/deviceLocale');
  return createDeviceLocale().read().timeZone;
}

afterEach(() => jest.restoreAllMocks());

test('keeps a supported zone', () => {
  expect(readTimeZone('Asia/Baku')).toBe('Asia/Baku');
});

test.each([
  ['GMT+08:00', 20, 0],
  ['GMT-03:00', 9, 0],
  ['GMT+00:00', 12, 0],
  ['GMT+05:45', 17, 45],
  ['GMT-09:30', 2, 30],
  ['GMT+23:00', 12, 0],
])('replaces %s with a zone in which 12:00 UTC is hour %i, minute %i', (zoneId, hour, minute) => {
  expect(getWallClock(NOON_UTC, readTimeZone(zoneId))).toMatchObject({ hour, minute });
});

test('replaces an unknown name with a zone that has the offset of the device', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-240);

  expect(readTimeZone('Asia/Unknown')).toBe('Etc/GMT-4');
});
