// An alarm's content is the text that the user types or that it takes from its source.
export const EMPTY_CONTENT = {
  title: '',
  link: null,
  notes: null,
  location: null,
  passcode: null,
  alternativeLink: null,
};

const CONTENT_FIELDS = Object.keys(EMPTY_CONTENT);

/** The fields that the Editor can change. The others always follow the source. */
export const EDITABLE_FIELDS = ['title', 'link', 'notes'];

export function getAlarmContent(alarm) {
  return Object.fromEntries(CONTENT_FIELDS.map(field => [field, alarm[field]]));
}
