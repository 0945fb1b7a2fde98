import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import { DAY_MS } from '../../constants/time';
import { isOccurrenceId } from '../../domain/events/identity';
import { createEventRangeFilter } from '../../domain/events/alertTime';
import { toIsoString } from '../../utils/zonedTime';
import { yieldToEventLoop } from '../device/eventLoop';
import { androidPayloadReader } from './androidPayloads';
import { convertEventPayloads } from './deviceEvents';
import { iosPayloadReader } from './iosPayloads';

const IS_READ_ONLY = true;
const BATCH_SIZE = 500;
const HEX_COLOR = /^#[0-9a-f]{6}$/i;

// Android numbers its calendars, so after a restore on another phone a stored number can name a
// different calendar. With the owner's address in the id, that calendar is merely unlisted.
const OWNER_SEPARATOR = '|';
const getNativeId = calendarId => calendarId.split(OWNER_SEPARATOR)[0];

function convertCalendarPayload({ id, ownerAccount, title, color, source, visible }) {
  return {
    id: ownerAccount ? id + OWNER_SEPARATOR + ownerAccount : id,
    title: title ?? '',
    // iOS formats a colour outside sRGB with more than six digits.
    color: HEX_COLOR.test(color) ? color : null,
    accountName: source || null,
    isVisible: visible !== '0',
  };
}

/** The event loop runs between batches, so that a large calendar delays no tap. */
async function convertInBatches(payloads, convertBatch) {
  const events = convertBatch(payloads.slice(0, BATCH_SIZE));
  for (let index = BATCH_SIZE; index < payloads.length; index += BATCH_SIZE) {
    await yieldToEventLoop();
    events.push(...convertBatch(payloads.slice(index, index + BATCH_SIZE)));
  }
  return events;
}

/** @returns {import('../contracts').CalendarSource} */
export function createCalendarSource() {
  const reader = Platform.OS === 'android' ? androidPayloadReader : iosPayloadReader;

  async function getPermission() {
    const status = await CalendarEvents.checkPermissions(IS_READ_ONLY);
    if (status === 'authorized') {
      return 'granted';
    }
    return reader.blockedStatuses.includes(status) ? 'blocked' : status;
  }

  function convertEvents(payloads, calendarIds, timeZone) {
    const calendarIdByNativeId = new Map(calendarIds.map(id => [getNativeId(id), id]));
    return convertEventPayloads({ payloads, calendarIdByNativeId, reader, timeZone });
  }

  return {
    getPermission,

    // The request rejects when the prompt is interrupted, and never tells denied from blocked.
    requestPermission: () =>
      CalendarEvents.requestPermissions(IS_READ_ONLY).then(getPermission, getPermission),

    async getCalendars() {
      return (await CalendarEvents.findCalendars()).map(convertCalendarPayload);
    },

    async getEvents({ calendarIds, startAt, endAt, timeZone }) {
      // The library reads every calendar when no id matches.
      if (calendarIds.length === 0) {
        return [];
      }
      // Android compares all-day events in UTC, so the query has a margin of one day.
      const payloads = await CalendarEvents.fetchAllEvents(
        toIsoString(startAt - DAY_MS),
        toIsoString(endAt + DAY_MS),
        calendarIds.map(getNativeId),
      );
      const isInRange = createEventRangeFilter({ startAt, endAt, timeZone });
      const events = await convertInBatches(payloads, batch =>
        convertEvents(batch, calendarIds, timeZone),
      );
      return events.filter(event => event.isUnreadable || isInRange(event));
    },

    async getEventById({ id, calendarId, timeZone }) {
      const payload = isOccurrenceId(id) ? null : await CalendarEvents.findEventById(id);
      const events = convertEvents(payload ? [payload] : [], [calendarId], timeZone);
      return events.find(event => event.id === id) ?? null;
    },
  };
}
