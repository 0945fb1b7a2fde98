const INFO_BY_PLATFORM = {
  android: { osName: 'Android', osVersion: '16 (API 36)', deviceModel: 'Google Pixel 9' },
  ios: { osName: 'iOS', osVersion: '26.1', deviceModel: 'phone' },
  iosLegacy: { osName: 'iOS', osVersion: '18.6', deviceModel: 'phone' },
};

/** @returns {import('../../src/adapters/contracts').SystemInfo} */
export function createFakeSystemInfo({ platform }) {
  return { read: () => INFO_BY_PLATFORM[platform] };
}
