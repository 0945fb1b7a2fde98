// An event record holds the source as it was last read and the user's choices for it. Its alarms
// are derived from both. docs/storage-format.md describes the fields.
import { isDateKey } from '../../utils/zonedTime';
import { createRecord } from '../storage/schema';

const CHOICE_FIELDS = [
  'editedContent',
  'chosenTimings',
  'deletedOffsets',
  'fixedForStartAt',
  'soundId',
  'isNightAllowed',
];

/** `fields` holds at least `id`, `source`, `startAt`, `timeZone` and `content`. */
export const createEvent = fields => createRecord('event', fields);

export const isManual = event => event.source === 'manual';

export const isAllDay = event => isDateKey(event.startAt);

/** True while an event that the user added from Import has a time to ring at. */
export const isImported = ({ source, chosenTimings }) =>
  (source === 'calendar' || source === 'reminder') && chosenTimings.length > 0;

export const hasEditedContent = event => Object.keys(event.editedContent).length > 0;

/** True if the user set or edited the event's alarms, which is always so unless it is synced. */
export const isCustomized = event =>
  event.chosenTimings !== null || event.soundId !== null || hasEditedContent(event);

export const hasChoices = event =>
  isCustomized(event) || event.deletedOffsets.length > 0 || event.isNightAllowed;

export const getChoices = event =>
  Object.fromEntries(CHOICE_FIELDS.map(field => [field, event[field]]));

/** Returns the content that the event's alarms show: the source's, with the user's edits. */
export function getEventContent({ content, editedContent }) {
  const { link = content.link } = editedContent;
  if (link === content.link) {
    return { ...content, ...editedContent };
  }
  // The passcode belongs to the source's link, which replaces the alternative once that is chosen.
  const isAlternative = link !== null && link === content.alternativeLink;
  const alternativeLink = isAlternative ? content.link : content.alternativeLink;
  return { ...content, ...editedContent, passcode: null, alternativeLink };
}

/** Sets the fields of `changes` as edited. One that equals the source's follows it again. */
export function editContent(event, changes) {
  if (isManual(event)) {
    return { ...event, content: { ...event.content, ...changes } };
  }
  const editedEntries = Object.entries({ ...event.editedContent, ...changes }).filter(
    ([field, value]) => !(field in changes) || value !== event.content[field],
  );
  return { ...event, editedContent: Object.fromEntries(editedEntries) };
}
