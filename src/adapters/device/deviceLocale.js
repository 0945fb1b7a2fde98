import { getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';

/** @returns {import('../contracts').DeviceLocale} */
export function createDeviceLocale() {
  return {
    read: () => ({
      timeZone: getTimeZone(),
      uses24HourClock: uses24HourClock(),
      languageTag: getLocales()[0].languageTag,
    }),
  };
}
