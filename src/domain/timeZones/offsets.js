// Zones that keep these offsets all year. The Etc zones cover whole hours only.
const ZONE_BY_FRACTIONAL_OFFSET = {
  '-570': 'Pacific/Marquesas',
  210: 'Asia/Tehran',
  270: 'Asia/Kabul',
  330: 'Asia/Kolkata',
  345: 'Asia/Kathmandu',
  390: 'Asia/Yangon',
  525: 'Australia/Eucla',
  570: 'Australia/Darwin',
};

/** Returns a zone that is `offsetMinutes` ahead of UTC all year, or null. */
export function findOffsetZone(offsetMinutes) {
  const hours = offsetMinutes / 60;
  if (!Number.isInteger(hours) || hours < -12 || hours > 14) {
    return ZONE_BY_FRACTIONAL_OFFSET[offsetMinutes] ?? null;
  }
  // The sign of an Etc zone is the opposite of its offset's.
  return hours === 0 ? 'UTC' : `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
}
