// An alarm's content is the text that the user types or that sync copies from an event.
export const EMPTY_CONTENT = { title: '', link: null, notes: null };

export const CONTENT_FIELDS = Object.keys(EMPTY_CONTENT);

export function getAlarmContent(alarm) {
  return Object.fromEntries(CONTENT_FIELDS.map(field => [field, alarm[field]]));
}

export function hasSameContent(first, second) {
  return CONTENT_FIELDS.every(field => first[field] === second[field]);
}
