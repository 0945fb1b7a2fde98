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

/** The parameters with which the Settings tab opens Calendar sync, above its home screen. */
export const CALENDAR_SYNC_PARAMS = { screen: ROUTES.calendarSync, initial: false };
