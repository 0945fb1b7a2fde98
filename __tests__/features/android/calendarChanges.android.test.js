import {
  buildCalendarEvent,
  buildCalendarRecord,
  WORK_CALENDAR,
} from '../../../dev/sampleData/buildCalendarEvent';
import { HOUR_MS } from '../../../src/constants/time';
import { createAndroidPhone } from '../../support/startAndroidPhone';
import { START_TIME } from '../../support/startTestProcess';

const EVENT_START = START_TIME + 3 * HOUR_MS;
const MOVED_START = EVENT_START + HOUR_MS;

function changeEvent(phone, start) {
  phone.calendar.setEvents([buildCalendarEvent({ start })]);
  phone.system.notifyCalendarChange();
  return phone.runUntilIdle(phone.system.runJobs);
}

test.each(['background', 'foreground'])('a moved event moves its alarm in the %s', async state => {
  const phone = createAndroidPhone({ calendars: [buildCalendarRecord(WORK_CALENDAR)] });
  phone.calendar.setPermission('granted');
  phone.calendar.setCalendars([WORK_CALENDAR]);
  await phone.startProcess(state);
  await changeEvent(phone, EVENT_START);
  expect(phone.getNotifeeFireTimes()).toEqual([EVENT_START]);

  await changeEvent(phone, MOVED_START);

  expect(phone.getNotifeeFireTimes()).toEqual([MOVED_START]);
  expect(phone.system.getFallbackTriggers()).toMatchObject([{ fireAt: MOVED_START }]);
});
