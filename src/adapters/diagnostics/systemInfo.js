import { Platform } from 'react-native';

function readAndroidInfo() {
  const { Release, Manufacturer, Model } = Platform.constants;
  return {
    osName: 'Android',
    osVersion: `${Release} (API ${Platform.Version})`,
    deviceModel: `${Manufacturer} ${Model}`,
  };
}

function readIosInfo() {
  const { systemName, interfaceIdiom } = Platform.constants;
  return { osName: systemName, osVersion: Platform.Version, deviceModel: interfaceIdiom };
}

/** @returns {import('../contracts').SystemInfo} */
export function createSystemInfo() {
  return { read: Platform.OS === 'android' ? readAndroidInfo : readIosInfo };
}
