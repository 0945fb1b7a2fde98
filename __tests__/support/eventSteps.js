// Steps that drive a headless process with a synced calendar.
import {
  buildCalendarRecord,
  PERSONAL_CALENDAR,
  WORK_CALENDAR,
} from '../../dev/sampleData/buildCalendarEvent';
import { MINUTE_MS } from '../../src/constants/time';
import { createOccurrenceId } from '../../src/domain/events/identity';
import { createImportDraft } from '../../src/domain/import/items';
import { alarmDeleteRequested } from '../../src/store/alarms/actions';
import { selectUpcomingAlarms } from '../../src/store/alarms/selectors';
import { calendarToggleRequested, syncRequested } from '../../src/store/calendars/actions';
import { selectAlarmStatus } from '../../src/store/events/selectors';
import { selectImportList } from '../../src/store/import/selectors';
import { importListHidden, importListShown } from '../../src/store/import/slice';
import { toIsoString } from '../../src/utils/zonedTime';
import { launchProcess, startApp } from './alarmRequests';
import { buildEvent, createSyncOptions } from './calendarSyncSteps';
import { getSoundingTitles } from './examAlarm';

export const BOTH_CALENDARS = [WORK_CALENDAR, PERSONAL_CALENDAR].map(calendar =>
  buildCalendarRecord(calendar),
);

export const subtractMinutes = (timestamp, minuteCount) => timestamp - minuteCount * MINUTE_MS;

/** Returns the occurrence of `seriesId` that was always at `start`. */
export function buildOccurrence(seriesId, start, fields) {
  return buildEvent({ id: createOccurrenceId(seriesId, toIsoString(start)), start, ...fields });
}

function addEventSteps(app) {
  const calendar = app.adapters.calendarSource.controls;
  const getRows = () => app.select(selectUpcomingAlarms);
  const sync = () => app.dispatch(syncRequested());

  async function listImportItems(source = 'calendar') {
    await app.dispatch(importListShown(source));
    await app.dispatch(importListHidden());
    return app.select(state => selectImportList(state, source)).items;
  }

  return {
    ...app,
    calendar,
    getRows,
    sync,
    listImportItems,
    /** Replaces the device's events and syncs. */
    syncEvents(...events) {
      calendar.setEvents(events);
      return sync();
    },
    advanceClockTo: timestamp => app.advanceClock(timestamp - app.adapters.clock.getTime()),
    getStatus: alarm => app.select(state => selectAlarmStatus(state, alarm.id)),
    getSoundingTitles: () => getSoundingTitles(app),
    deleteRow: (index = 0) => app.dispatch(alarmDeleteRequested(getRows()[index].id)),
    editRow: (changes, index = 0) =>
      app.saveForm(app.openEditor({ alarmId: getRows()[index].id }), changes),
    toggleCalendar: ({ id, title, color }, enabled) =>
      app.dispatch(calendarToggleRequested({ calendarId: id, title, color, enabled })),
    openImportEditor: item =>
      app.openEditor({
        draft: createImportDraft(item, 'Untitled event'),
        newId: app.adapters.idGenerator.createId(),
      }),
    /** Adds an alarm for the first row of Import. */
    async importFirstItem(changes = {}, source = 'calendar') {
      const [item] = await listImportItems(source);
      return app.saveForm(this.openImportEditor(item), changes);
    },
    async restart() {
      app.kill();
      return addEventSteps(await launchProcess(app.adapters));
    },
  };
}

/** Takes the options of `createSyncOptions`, and resolves after the first sync. */
export async function startSyncedApp(options) {
  const app = addEventSteps(await startApp(createSyncOptions(options)));
  await app.sync();
  return app;
}
