/**
 * Returns `accounts` (the device's calendars by account name, in the device's order) and
 * `unlistedCalendars` (enabled ones that the device no longer lists, so that they can be turned off).
 */
export function groupCalendars(deviceCalendars, enabledRecords) {
  const recordsById = new Map(enabledRecords.map(record => [record.calendarId, record]));
  const listedIds = new Set(deviceCalendars.map(calendar => calendar.id));
  const accountNames = new Set(deviceCalendars.map(calendar => calendar.accountName));
  return {
    accounts: [...accountNames].map(name => ({
      name,
      calendars: deviceCalendars
        .filter(calendar => calendar.accountName === name)
        .map(({ id, title, color, isVisible }) => ({
          ...recordsById.get(id),
          calendarId: id,
          title,
          color,
          enabled: recordsById.has(id),
          isHidden: !isVisible,
        })),
    })),
    unlistedCalendars: enabledRecords.filter(record => !listedIds.has(record.calendarId)),
  };
}
