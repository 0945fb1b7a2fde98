import { Platform } from 'react-native';
import { createFakeSystemInfo } from '../../dev/adapters/fakeSystemInfo';
import { createSystemInfo } from '../../src/adapters/diagnostics/systemInfo';

const { constants, version } = Platform.select({
  android: { constants: { Release: '16', Manufacturer: 'Google', Model: 'Pixel 9' }, version: 36 },
  ios: { constants: { systemName: 'iOS', interfaceIdiom: 'phone' }, version: '26.1' },
});

test('the real systemInfo describes a phone as the fake does', () => {
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue(constants);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(createSystemInfo().read()).toEqual(createFakeSystemInfo({ platform: Platform.OS }).read());
});
