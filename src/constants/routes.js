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
