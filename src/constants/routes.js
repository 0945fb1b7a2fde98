export const ROUTES = {
  onboarding: 'Onboarding',
  tabs: 'Tabs',
  editor: 'Editor',
  alert: 'Alert',
  alarms: 'Alarms',
  import: 'Import',
  settings: 'Settings',
  settingsHome: 'SettingsHome',
  defaultSound: 'DefaultSound',
  soundLibrary: 'SoundLibrary',
  calendarSync: 'CalendarSync',
  about: 'About',
};

export const ROUTES_WITH_TAB_BAR = [
  ROUTES.alarms,
  ROUTES.import,
  ROUTES.settings,
  ROUTES.settingsHome,
];

/**
 * Returns the parameters with which the Settings tab opens Calendar sync, above its home screen.
 * React Navigation applies an object with `screen` only once, so it must never be a constant.
 */
export const createCalendarSyncParams = () => ({ screen: ROUTES.calendarSync, initial: false });
