import { getTimeZone } from 'react-native-localize';
import { isSupportedTimeZone } from '../../utils/zonedTime';

const OFFSET_ID_PATTERN = /^GMT([+-])(\d{2}):(\d{2})$/;
// Zones without daylight saving time, for the offsets in minutes that Etc/GMT zones lack.
const ZONES_BY_OFFSET = {
  [-570]: 'Pacific/Marquesas',
  210: 'Asia/Tehran',
  270: 'Asia/Kabul',
  330: 'Asia/Kolkata',
  345: 'Asia/Kathmandu',
  390: 'Asia/Yangon',
  525: 'Australia/Eucla',
  570: 'Australia/Darwin',
};

function getOffsetMinutes(zoneId) {
  const [, sign, hours, minutes] = zoneId.match(OFFSET_ID_PATTERN) ?? [];
  if (!sign) {
    // eslint-disable-next-line no-restricted-syntax -- An unknown name has no other source for its offset.
    return -new Date().getTimezoneOffset();
  }
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function findZoneWithOffset(offsetMinutes) {
  const hours = Math.round(offsetMinutes / 60);
  // The sign of an Etc/GMT zone is the opposite of its offset's.
  const hourZone = `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
  return [ZONES_BY_OFFSET[offsetMinutes] ?? hourZone, 'UTC'].find(isSupportedTimeZone);
}

/** Android can report an id such as GMT+08:00, for which Hermes throws in every date format. */
export function readDeviceTimeZone() {
  const zoneId = getTimeZone();
  return isSupportedTimeZone(zoneId) ? zoneId : findZoneWithOffset(getOffsetMinutes(zoneId));
}
