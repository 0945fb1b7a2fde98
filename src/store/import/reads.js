// Each saga here needs access to its source and throws when a read fails.
import { call, put, select } from 'redux-saga/effects';
import {
  createEventItems,
  createReminderItems,
  getDayRange,
  getPageRange,
  MAX_PAGE_COUNT,
} from '../../domain/import/items';
import { createImportRows } from '../../domain/import/rows';
import { readEventsInRange } from '../calendars/access';
import { getTime } from '../core/adapters';
import { runInSlices, yieldToEventLoop } from '../core/timeSlicing';
import { selectTimeZone } from '../device/selectors';
import { readWithTimeout } from '../core/timeout';
import { selectImportList } from './selectors';
import { importItemsRead } from './slice';

const NEAREST_DAYS = { firstDayOffset: 0, lastDayOffset: 2 };
const SCREENFUL_ITEM_COUNT = 8;

function* createReadContext() {
  const calendars = yield readWithTimeout(({ calendarSource }) => calendarSource.getCalendars());
  return {
    calendars: calendars.filter(calendar => calendar.isVisible),
    now: yield getTime(),
    timeZone: yield select(selectTimeZone),
  };
}

function* readRange(context, range) {
  const calendarIds = context.calendars.map(calendar => calendar.id);
  const events = yield readEventsInRange(calendarIds, range, context.timeZone);
  return yield runInSlices(createEventItems({ ...context, events, range }));
}

function readPage(context, pageIndex) {
  return readRange(context, getPageRange({ ...context, pageIndex }));
}

function* showItems(list) {
  const timeZone = yield select(selectTimeZone);
  const rows = yield runInSlices(
    createImportRows({ items: list.items, now: list.readAt, timeZone }),
  );
  yield put(importItemsRead({ ...list, rows }));
}

/** A busy calendar fills the screen from its nearest days, so those render before the full read. */
function* showNearestEvents(context) {
  const items = yield call(readRange, context, getDayRange({ ...context, ...NEAREST_DAYS }));
  if (items.length >= SCREENFUL_ITEM_COUNT) {
    yield call(showItems, { source: 'calendar', items, readAt: context.now });
    yield yieldToEventLoop();
  }
}

export function* readEvents() {
  const context = yield call(createReadContext);
  const list = yield select(selectImportList, 'calendar');
  if (list.items.length === 0) {
    yield call(showNearestEvents, context);
  }
  const pageCount = Math.max(list.pageCount, 1);
  let items = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    items = items.concat(yield call(readPage, context, pageIndex));
  }
  yield call(showItems, { source: 'calendar', items, readAt: context.now, pageCount });
}

/** Appends the next page that has events, so that no press ends with an unchanged list. */
export function* readLaterEvents() {
  const context = yield call(createReadContext);
  const list = yield select(selectImportList, 'calendar');
  // The pages that the list holds are counted from the day of their read.
  const pageContext = { ...context, now: list.readAt };
  let { pageCount } = list;
  let laterItems = [];
  while (laterItems.length === 0 && pageCount < MAX_PAGE_COUNT) {
    laterItems = yield call(readPage, pageContext, pageCount);
    pageCount += 1;
  }
  const items = list.items.concat(laterItems);
  yield call(showItems, { source: 'calendar', items, readAt: list.readAt, pageCount });
}

export function* readReminders() {
  const reminders = yield readWithTimeout(({ reminderSource }) => reminderSource.getReminders());
  const readAt = yield getTime();
  yield call(showItems, { source: 'reminder', items: createReminderItems(reminders), readAt });
}
