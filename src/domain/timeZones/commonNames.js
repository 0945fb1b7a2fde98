// People write 'EST' all year for the time in New York, so each name is a place and not an offset.
// An abbreviation of several zones means the first one listed, or the device's zone if it is listed.
const ABBREVIATIONS_BY_ZONE = {
  UTC: 'utc gmt',
  'America/New_York': 'et est edt',
  'America/Chicago': 'ct cst cdt',
  'America/Denver': 'mt mst mdt',
  'America/Phoenix': 'mst',
  'America/Los_Angeles': 'pt pst pdt',
  'America/Anchorage': 'akst akdt',
  'Pacific/Honolulu': 'hst',
  'America/Halifax': 'ast adt',
  'America/Puerto_Rico': 'ast',
  'America/St_Johns': 'nst ndt',
  'America/Mexico_City': 'cst',
  'America/Sao_Paulo': 'brt',
  'Europe/London': 'bst',
  'Europe/Berlin': 'cet cest mez mesz',
  'Europe/Athens': 'eet eest',
  'Europe/Moscow': 'msk',
  'Europe/Istanbul': 'trt tsi',
  'Asia/Baku': 'azt',
  'Asia/Riyadh': 'ast ksa',
  'Asia/Dubai': 'gst',
  'Asia/Karachi': 'pkt',
  'Asia/Kolkata': 'ist',
  'Europe/Dublin': 'ist',
  'Asia/Jerusalem': 'ist idt',
  'Asia/Dhaka': 'bst',
  'Asia/Bangkok': 'ict',
  'Asia/Jakarta': 'wib',
  'Asia/Singapore': 'sgt',
  'Asia/Hong_Kong': 'hkt',
  'Asia/Shanghai': 'cst',
  'Asia/Taipei': 'cst',
  'Asia/Manila': 'pht',
  'Asia/Seoul': 'kst',
  'Asia/Tokyo': 'jst',
  'Australia/Perth': 'awst',
  'Australia/Adelaide': 'acst acdt',
  'Australia/Sydney': 'aet aest aedt',
  'Australia/Brisbane': 'aest',
  'Pacific/Auckland': 'nzt nzst nzdt',
  'Africa/Johannesburg': 'sast',
  'Africa/Lagos': 'wat',
};

const TIME = '(?: standard| daylight| summer)? time';
// Without the word 'time', these are zones only directly after a clock time, which is masked by \0.
const createUsName = name => `(?:us )?${name}${TIME}|(?<=[\\0\\d] \\(?)${name}(?! [a-z]{3})`;

/** The keys are pattern sources for lower-case text. */
export const ZONE_BY_LONG_NAME = {
  [`central europe(?:an)?${TIME}`]: 'Europe/Berlin',
  [`eastern europe(?:an)?${TIME}`]: 'Europe/Athens',
  [`australian eastern${TIME}`]: 'Australia/Sydney',
  [createUsName('eastern')]: 'America/New_York',
  [createUsName('central')]: 'America/Chicago',
  [createUsName('mountain')]: 'America/Denver',
  [createUsName('pacific(?!/)')]: 'America/Los_Angeles',
  [`atlantic${TIME}`]: 'America/Halifax',
  [`british${TIME}`]: 'Europe/London',
  [`indian?${TIME}`]: 'Asia/Kolkata',
  [`japan${TIME}`]: 'Asia/Tokyo',
  [`china${TIME}`]: 'Asia/Shanghai',
  'greenwich mean time|coordinated universal time': 'UTC',
};

export const ZONE_ABBREVIATIONS = [
  ...new Set(Object.values(ABBREVIATIONS_BY_ZONE).join(' ').split(' ')),
];

/** Returns the zones that the lower-case `abbreviation` can mean, the most common first. */
export function listAbbreviationZones(abbreviation) {
  return Object.keys(ABBREVIATIONS_BY_ZONE).filter(zone =>
    ABBREVIATIONS_BY_ZONE[zone].split(' ').includes(abbreviation),
  );
}

export function findAbbreviationZone(abbreviation, deviceTimeZone) {
  const zones = listAbbreviationZones(abbreviation);
  return zones.includes(deviceTimeZone) ? deviceTimeZone : zones[0];
}
