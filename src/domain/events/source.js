// How a calendar event or a reminder becomes the source fields of an event record.
import { EMPTY_CONTENT } from '../alarms/content';
import { extractSourceContent, extractSourceTitle } from './content';
import { editContent } from './record';
import { getWindowEnd } from './targets';
import { releaseFixedTimings } from './timings';

// A title without these characters holds no link, so it does not affect what a scan finds.
const LINK_CHARACTER = /[./]/;

/** Returns a reminder in the shape of a device event. Its `calendarId` is null. */
export function convertReminderToEvent({ id, title, dueDate, url, notes }) {
  return {
    id,
    calendarId: null,
    title,
    startDate: dueDate,
    url,
    location: null,
    notes,
    alarms: [],
  };
}

/** Returns what can be said of `deviceEvent` without scanning its text. */
export function createListing(deviceEvent, untitledTitle) {
  const title = extractSourceTitle(deviceEvent.title);
  return {
    sourceId: deviceEvent.id,
    calendarId: deviceEvent.calendarId,
    stableId: deviceEvent.stableId ?? null,
    startAt: deviceEvent.startDate,
    title: title ?? untitledTitle,
    isUntitled: title === null,
    alertOffsets: [...new Set(deviceEvent.alarms.map(alert => alert.relativeOffset))].sort(
      (first, second) => first - second,
    ),
    isUnanswered: deviceEvent.isUnanswered ?? false,
    deviceEvent,
  };
}

/**
 * Returns `{ scanText, results }`. `scanText(deviceEvent)` is `extractSourceContent`, but scans
 * identical text once. Passing `results` to the next scanner carries them over to the next read.
 */
export function createTextScanner(previousResults = new Map()) {
  const results = new Map();
  function scanText({ title, url, location, notes }) {
    const text = { title: LINK_CHARACTER.test(title) ? title : null, url, location, notes };
    const key = Object.values(text).join('\0');
    const result = results.get(key) ?? previousResults.get(key) ?? extractSourceContent(text);
    results.set(key, result);
    return result;
  }
  return { scanText, results };
}

/** Returns the source fields of an event record. `scan` is a result of `extractSourceContent`. */
export function createSource({ deviceEvent, title, ...listing }, { links, ...text }) {
  return {
    ...listing,
    content: { ...EMPTY_CONTENT, ...text, title },
    hasCall: links[0]?.kind === 'video',
  };
}

/** When as many alerts disappear as appear, they are the same alerts with other offsets. */
function followDeletedOffsets({ alertOffsets: previousOffsets, deletedOffsets }, alertOffsets) {
  const removedOffsets = previousOffsets.filter(offset => !alertOffsets.includes(offset));
  const addedOffsets = alertOffsets.filter(offset => !previousOffsets.includes(offset));
  return removedOffsets.length === addedOffsets.length
    ? deletedOffsets.map(offset => addedOffsets[removedOffsets.indexOf(offset)] ?? offset)
    : deletedOffsets;
}

/**
 * True if the deleted alarms of the recovered `event` were all that it had. An alert of
 * `nextEvent` that lay beyond the window of the previous sync had no alarm to delete.
 */
function wereAllAlarmsDeleted(event, nextEvent, { now, calendarsById, resolveTiming }) {
  const lastSyncAt = calendarsById[event.calendarId]?.lastSyncAt;
  const windowEnd = getWindowEnd(lastSyncAt ? Date.parse(lastSyncAt) : now);
  const hasOtherAlarm = event.alertOffsets.some(offset => !event.deletedOffsets.includes(offset));
  const isDeleted = offset =>
    nextEvent.deletedOffsets.includes(offset) ||
    (!hasOtherAlarm && resolveTiming(event, offset) <= windowEnd);
  return event.deletedOffsets.length > 0 && nextEvent.alertOffsets.every(isDeleted);
}

/**
 * The first read of a recovered event shows which fields were edited, and whether it is silenced
 * whatever alerts it gets later.
 */
function resolveRecoveredChoices(event, nextEvent, context) {
  return {
    ...editContent(nextEvent, event.editedContent),
    chosenTimings:
      event.chosenTimings ?? (wereAllAlarmsDeleted(event, nextEvent, context) ? [] : null),
  };
}

/** Returns `event` with the fields of `source`, and its choices adapted to them. */
export function followSource(event, source, context) {
  let nextEvent = {
    ...event,
    ...source,
    timeZone: source.startAt === event.startAt ? event.timeZone : context.timeZone,
    isMissing: false,
    suspendedAlarms: [],
    isRecovered: false,
    deletedOffsets: followDeletedOffsets(event, source.alertOffsets),
  };
  if (event.isRecovered) {
    nextEvent = resolveRecoveredChoices(event, nextEvent, context);
  }
  // A fixed time that has passed, before or after a move, would leave the new start silent.
  const hasPassed = timing => Date.parse(timing) <= context.now;
  return source.startAt === event.fixedForStartAt
    ? nextEvent
    : releaseFixedTimings(nextEvent, hasPassed, context);
}
