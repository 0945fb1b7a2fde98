// "Detach from source": the alarms become those of a manual copy of their event.
import { indexById } from '../../utils/grouping';
import { toIsoString } from '../../utils/zonedTime';
import { isCancelled } from '../alarms/record';
import { createEvent, getEventContent, isAllDay } from '../events/record';
import { getTimings } from '../events/ringRules';
import { chooseTimings, getOffsetMinutes, isFixedTiming } from '../events/timings';

/** A manual event has a timed start and relative timings, so others count from the last alarm. */
function createManualCopy(event, context) {
  const timings = getTimings(event, context);
  const fields = {
    id: context.createId(),
    startAt: event.startAt,
    timeZone: event.timeZone,
    content: getEventContent(event),
    chosenTimings: timings,
    soundId: event.soundId,
  };
  if (!isAllDay(event) && !timings.some(isFixedTiming)) {
    return createEvent(fields);
  }
  const fireTimes = timings.map(timing => context.resolveTiming(event, timing));
  const startTime = fireTimes.length > 0 ? Math.max(...fireTimes) : context.resolveTiming(event, 0);
  const offsets = fireTimes.map(fireAt => getOffsetMinutes(fireAt, startTime));
  return chooseTimings(createEvent({ ...fields, startAt: toIsoString(startTime) }), offsets);
}

/** The originals stay, silenced, so that sync does not add their alarms again. */
export function detachEvents(records, { events, editedAlarms }, context) {
  const copy = createManualCopy(events[0], context);
  const alarms = Object.values(indexById([...records.alarms, ...editedAlarms]));
  return {
    events: [copy, ...events.map(event => chooseTimings(event, []))],
    editedAlarms: alarms
      .filter(alarm => alarm.eventId === events[0].id && !isCancelled(alarm))
      .map(alarm => ({ ...alarm, eventId: copy.id })),
  };
}
