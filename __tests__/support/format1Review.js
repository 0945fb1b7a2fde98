// The synced meeting of the format 1 fixture, and an app that starts on storage of that format.
import storedValues from '../fixtures/storage-format-1.json';
import { buildEvent } from './calendarSyncSteps';
import { startSyncedApp } from './eventSteps';
import { toStorageEntries } from './storageFixtures';

export const [REVIEW_KEY, REVIEW] = Object.entries(storedValues).find(
  ([, { sourceId }]) => sourceId === 'review',
);

export const CALENDAR_VALUES = Object.fromEntries(
  Object.entries(storedValues).filter(([, value]) => value.calendarId),
);

export const buildReview = fields =>
  buildEvent({
    id: 'review',
    calendarId: 'work',
    title: 'Review',
    url: REVIEW.link,
    offsets: [-15],
    ...fields,
  });

export async function upgradeStorage(values, event = buildReview()) {
  const app = await startSyncedApp({
    calendars: [],
    events: [event],
    setUpCalendar(calendar, { keyValueStorage }) {
      calendar.setCalendars([{ id: 'work', title: 'Work', color: null }]);
      keyValueStorage.controls.addEntries(toStorageEntries(values));
    },
  });
  return app.restart();
}
