import { isOccurrenceId } from '../../src/domain/events/identity';
import { createEventRangeFilter } from '../../src/domain/events/alertTime';
import { isDateKey } from '../../src/utils/zonedTime';
import { createFakePermission } from './fakePermission';

const CALENDARS_KEY = 'calendarSource.calendars';
const EVENTS_KEY = 'calendarSource.events';
const READ_MODE_KEY = 'calendarSource.readMode';

const isReported = event => !event.isCancelled && !event.isDeclined;

function toDeviceEvent(event) {
  if (Number.isNaN(Date.parse(event.startDate))) {
    return { id: event.id, calendarId: event.calendarId, isUnreadable: true };
  }
  return {
    id: event.id,
    stableId: event.stableId ?? null,
    calendarId: event.calendarId,
    title: event.title ?? null,
    startDate: event.startDate,
    endDate: event.endDate ?? event.startDate,
    isAllDay: event.isAllDay ?? isDateKey(event.startDate),
    url: event.url ?? null,
    location: event.location ?? null,
    notes: event.notes ?? null,
    isUnanswered: event.isUnanswered ?? false,
    alarms: event.alarms ?? [],
  };
}

/**
 * `controls.setEvents` takes device events in which only `id`, `calendarId` and `startDate` are
 * required. `isCancelled` or `isDeclined` hides an event, and an unparseable `startDate` makes it
 * unreadable, as in the real adapter.
 * @returns {import('../../src/adapters/contracts').CalendarSource}
 */
export function createFakeCalendarSource({ platform, persistence }) {
  const permission = createFakePermission({ name: 'calendarSource', platform, persistence });

  async function readList(key) {
    permission.assertGranted();
    const readMode = persistence.read(READ_MODE_KEY, 'succeed');
    if (readMode === 'fail') {
      throw new Error(`Reading ${key} failed because readMode is fail`);
    }
    return readMode === 'hang' ? new Promise(() => {}) : persistence.read(key, []);
  }

  async function getCalendars() {
    const calendars = await readList(CALENDARS_KEY);
    return calendars.map(calendar => ({ accountName: null, isVisible: true, ...calendar }));
  }

  async function readEvents(calendarIds) {
    const visibleIds = persistence
      .read(CALENDARS_KEY, [])
      .filter(({ id, isVisible }) => isVisible !== false && calendarIds.includes(id))
      .map(({ id }) => id);
    const events = await readList(EVENTS_KEY);
    return events
      .filter(event => visibleIds.includes(event.calendarId) && isReported(event))
      .map(toDeviceEvent);
  }

  return {
    getPermission: permission.getPermission,
    requestPermission: permission.requestPermission,
    getCalendars,
    async getEvents({ calendarIds, ...range }) {
      const isInRange = createEventRangeFilter(range);
      const events = await readEvents(calendarIds);
      return events.filter(event => event.isUnreadable || isInRange(event));
    },
    async getEventById({ id, calendarId }) {
      const events = await readEvents([calendarId]);
      return events.find(event => event.id === id && !isOccurrenceId(id)) ?? null;
    },
    controls: {
      ...permission.controls,
      setCalendars: calendars => persistence.write(CALENDARS_KEY, calendars),
      getEvents: () => persistence.read(EVENTS_KEY, []),
      setEvents: events => persistence.write(EVENTS_KEY, events),
      /** `readMode` is 'succeed', 'fail' or 'hang'. */
      setReadMode: readMode => persistence.write(READ_MODE_KEY, readMode),
    },
  };
}
