/**
 * Returns `accounts` (the device's calendars by account name, in the device's order) and
 * `unlistedCalendars` (enabled ones that the device no longer lists, so that they can be turned off).
 */
export function groupCalendars(deviceCalendars, enabledRecords) {
  const enabledIds = new Set(enabledRecords.map(record => record.calendarId));
  const listedIds = new Set(deviceCalendars.map(calendar => calendar.id));
  const accountNames = new Set(deviceCalendars.map(calendar => calendar.accountName));
  return {
    accounts: [...accountNames].map(name => ({
      name,
      calendars: deviceCalendars
        .filter(calendar => calendar.accountName === name)
        .map(({ id, title, color, isVisible }) => ({
          calendarId: id,
          title,
          color,
          enabled: enabledIds.has(id),
          isHidden: !isVisible,
        })),
    })),
    unlistedCalendars: enabledRecords.filter(record => !listedIds.has(record.calendarId)),
  };
}
