// An imported event can leave its calendar for one that no sync reads: the user moves it there, or
// adds the account again, which gives the calendar a new id.
import { extractSourceTitle } from '../events/content';
import { isImported } from '../events/record';
import { findUnlistedEvents, isCoveredByRead } from './scope';

/**
 * Returns the imported `events` that `read` lacks and that another calendar can identify. Title and
 * start do not identify an event that a readable calendar deleted.
 */
export function findRelocatableEvents(events, { calendarIds, deviceEvents }, context) {
  // One empty read of its calendar must not attach an event to a copy for good.
  const isAbsenceConfirmed = ({ isMissing, calendarId }) =>
    isMissing || deviceEvents.some(deviceEvent => deviceEvent.calendarId === calendarId);
  const importedEvents = events.filter(
    event =>
      isImported(event) &&
      event.calendarId !== null &&
      isCoveredByRead(event, context) &&
      (!calendarIds.includes(event.calendarId) || (event.stableId && isAbsenceConfirmed(event))),
  );
  return importedEvents.length > 0 ? findUnlistedEvents(importedEvents, deviceEvents) : [];
}

/** True if `deviceEvent`, from another calendar, is `event`. */
export function isRelocation(event, deviceEvent, { calendarIds }) {
  const hasSameStableId = event.stableId !== null && event.stableId === deviceEvent.stableId;
  return (
    hasSameStableId ||
    (!calendarIds.includes(event.calendarId) &&
      event.startAt === deviceEvent.startDate &&
      event.content.title === extractSourceTitle(deviceEvent.title))
  );
}
