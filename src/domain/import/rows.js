import { groupBy } from '../../utils/grouping';
import { getOrCreateEntry } from '../../utils/mapEntries';
import { addDaysToDateKey, getDateKey, getStartOfDay } from '../../utils/zonedTime';

export const OVERDUE_GROUP = 'overdue';

// Intl is slow on phones, so the date is computed once per day for timestamps in ascending order.
function createDateKeyReader(timeZone) {
  let dateKey = null;
  let nextDayStart = -Infinity;
  return function readDateKey(timestamp) {
    if (timestamp >= nextDayStart) {
      dateKey = getDateKey(timestamp, timeZone);
      nextDayStart = getStartOfDay(addDaysToDateKey(dateKey, 1), timeZone);
    }
    return dateKey;
  };
}

/** Two equal keys would make the list drop or repeat rows. */
function* listDistinctItems(items) {
  const itemsByKey = new Map();
  for (const item of items) {
    itemsByKey.set(item.key, item);
    yield;
  }
  return [...itemsByKey.values()];
}

function* groupItems({ items, now, timeZone }) {
  const distinctItems = yield* listDistinctItems(items);
  const timedItems = distinctItems.filter(item => !item.isAllDay);
  const itemsByGroup = groupBy(
    distinctItems.filter(item => item.isAllDay),
    item => item.sourceStartAt,
  );
  yield;
  const readDateKey = createDateKeyReader(timeZone);
  for (const item of timedItems.sort((first, second) => first.startAt - second.startAt)) {
    const group = item.startAt < now ? OVERDUE_GROUP : readDateKey(item.startAt);
    getOrCreateEntry(itemsByGroup, group, () => []).push(item);
    yield;
  }
  return itemsByGroup;
}

/**
 * Returns a flat list with a heading `{ key, group }` before each group's rows `{ key, group, item,
 * isFirst, isLast }`. A group is a date key, all-day items first, or OVERDUE_GROUP, which sorts last.
 * The generator yields wherever the caller may pause it.
 */
export function* createImportRows({ items, now, timeZone }) {
  const itemsByGroup = yield* groupItems({ items, now, timeZone });
  const rows = [];
  for (const group of [...itemsByGroup.keys()].sort()) {
    rows.push({ key: group, group });
    itemsByGroup.get(group).forEach((item, index, { length }) => {
      rows.push({ key: item.key, group, item, isFirst: index === 0, isLast: index === length - 1 });
    });
    yield;
  }
  return rows;
}
