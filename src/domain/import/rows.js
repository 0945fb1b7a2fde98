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

function groupItems({ items, now, timeZone }) {
  const readDateKey = createDateKeyReader(timeZone);
  const itemsByGroup = new Map();
  function appendToGroup(group, item) {
    if (!itemsByGroup.has(group)) {
      itemsByGroup.set(group, []);
    }
    itemsByGroup.get(group).push(item);
  }

  // Two equal keys would make the list drop or repeat rows.
  const distinctItems = [...new Map(items.map(item => [item.key, item])).values()];
  distinctItems
    .filter(item => item.isAllDay)
    .forEach(item => appendToGroup(item.sourceStartAt, item));
  distinctItems
    .filter(item => !item.isAllDay)
    .sort((first, second) => first.startAt - second.startAt)
    .forEach(item =>
      appendToGroup(item.startAt < now ? OVERDUE_GROUP : readDateKey(item.startAt), item),
    );
  return itemsByGroup;
}

/**
 * Returns a flat list with a heading `{ key, group }` before each group's rows `{ key, group, item,
 * isFirst, isLast }`. A group is a date key, all-day items first, or OVERDUE_GROUP, which sorts last.
 */
export function createImportRows({ items, now, timeZone }) {
  const itemsByGroup = groupItems({ items, now, timeZone });
  return [...itemsByGroup.keys()].sort().flatMap(group => [
    { key: group, group },
    ...itemsByGroup.get(group).map((item, index, { length }) => ({
      key: item.key,
      group,
      item,
      isFirst: index === 0,
      isLast: index === length - 1,
    })),
  ]);
}
