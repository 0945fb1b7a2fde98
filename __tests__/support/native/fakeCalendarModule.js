// The native module of react-native-calendar-events, with the behaviour of the patched source.
import { NativeModules, Platform } from 'react-native';
import { serializeCalendar, serializeEvent } from './fakeCalendarPayloads';

const STATUS_BY_PERMISSION = {
  granted: 'authorized',
  undetermined: 'undetermined',
  denied: 'denied',
  blocked: Platform.OS === 'ios' ? 'denied' : 'restricted',
};

/**
 * Resets `NativeModules.RNCalendarEvents`. Call it before anything requires the library. Returns
 * the controls of the fake calendarSource, plus `setEventPayloads` for raw payloads.
 */
export function installFakeCalendarModule() {
  const state = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    readMode: 'succeed',
    calendars: [],
    deviceEvents: [],
    events: [],
  };

  function assertReadable() {
    if (state.permission !== 'granted' || state.readMode === 'fail') {
      throw new Error(`Read rejected: permission=${state.permission}, readMode=${state.readMode}`);
    }
  }

  async function requestPermissions() {
    if (state.permission === 'undetermined' || state.permission === 'denied') {
      const canPromptAgain = Platform.OS === 'android' && state.permission === 'undetermined';
      const refusal = canPromptAgain ? 'denied' : 'blocked';
      state.permission = state.promptAnswer === 'granted' ? 'granted' : refusal;
    }
    return state.permission === 'granted' ? 'authorized' : 'denied';
  }

  async function findEvents(startDate, endDate, calendarIds) {
    assertReadable();
    const listedIds = state.calendars.map(({ id }) => id);
    const hiddenIds = state.calendars.filter(({ visible }) => visible === '0').map(({ id }) => id);
    // iOS drops unknown ids first. Both platforms read every calendar when no id is left.
    const queriedIds = calendarIds.filter(id => Platform.OS !== 'ios' || listedIds.includes(id));
    return state.events.filter(
      ({ calendar, status, ...event }) =>
        (queriedIds.length === 0 || queriedIds.includes(calendar.id)) &&
        !hiddenIds.includes(calendar.id) &&
        status !== '2' &&
        (Number.isNaN(Date.parse(event.startDate)) ||
          (event.startDate < endDate && event.endDate >= startDate)),
    );
  }

  async function findEventById(id) {
    assertReadable();
    return state.events.find(event => event.id === id) ?? null;
  }

  // The library keeps the object that it first saw, so a reset changes that object.
  NativeModules.RNCalendarEvents = Object.assign(NativeModules.RNCalendarEvents ?? {}, {
    checkPermissions: async () => STATUS_BY_PERMISSION[state.permission],
    requestPermissions,
    async findCalendars() {
      assertReadable();
      return state.calendars;
    },
    ...(Platform.OS === 'ios'
      ? { fetchAllEvents: findEvents, findEventById }
      : { findAllEvents: findEvents, findById: findEventById }),
  });

  const update = fields => Object.assign(state, fields);
  return {
    setPermission: permission => update({ permission }),
    setPromptAnswer: promptAnswer => update({ promptAnswer }),
    setReadMode: readMode => update({ readMode }),
    setCalendars: calendars => update({ calendars: calendars.map(serializeCalendar) }),
    getEvents: () => state.deviceEvents,
    setEvents: deviceEvents =>
      update({ deviceEvents, events: deviceEvents.map(event => serializeEvent(event)) }),
    setEventPayloads: events => update({ events }),
  };
}
