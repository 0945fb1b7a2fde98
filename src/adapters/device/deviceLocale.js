import { getLocales, uses24HourClock } from 'react-native-localize';
import { chooseLanguageTag } from '../../localization/languages';
import { readDeviceTimeZone } from './deviceTimeZone';

/** @returns {import('../contracts').DeviceLocale} */
export function createDeviceLocale() {
  return {
    read: () => ({
      timeZone: readDeviceTimeZone(),
      uses24HourClock: uses24HourClock(),
      languageTag: chooseLanguageTag(getLocales().map(locale => locale.languageTag)),
    }),
  };
}
