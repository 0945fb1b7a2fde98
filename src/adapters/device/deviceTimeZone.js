import { getTimeZone } from 'react-native-localize';
import { findOffsetZone } from '../../domain/timeZones/offsets';
import { isSupportedTimeZone } from '../../utils/zonedTime';

const OFFSET_ID_PATTERN = /^GMT([+-])(\d{2}):(\d{2})$/;

function getOffsetMinutes(zoneId) {
  const [, sign, hours, minutes] = zoneId.match(OFFSET_ID_PATTERN) ?? [];
  if (!sign) {
    // eslint-disable-next-line no-restricted-syntax -- An unknown name has no other source for its offset.
    return -new Date().getTimezoneOffset();
  }
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function findZoneWithOffset(offsetMinutes) {
  const zone = findOffsetZone(offsetMinutes) ?? findOffsetZone(Math.round(offsetMinutes / 60) * 60);
  return zone && isSupportedTimeZone(zone) ? zone : 'UTC';
}

/** Android can report an id such as GMT+08:00, for which Hermes throws in every date format. */
export function readDeviceTimeZone() {
  const zoneId = getTimeZone();
  return isSupportedTimeZone(zoneId) ? zoneId : findZoneWithOffset(getOffsetMinutes(zoneId));
}
