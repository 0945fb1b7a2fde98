/** Returns the city in the IANA name `timeZone`, or for an Etc zone its offset, such as 'UTC+9'. */
export function getTimeZoneCity(timeZone) {
  const [, sign, hours] = timeZone.match(/^Etc\/GMT([+-])(\d+)$/) ?? [];
  return sign
    ? `UTC${sign === '-' ? '+' : '−'}${hours}`
    : timeZone.split('/').pop().replace(/_/g, ' ');
}
