import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import alarms from './en/alarms.json';
import alert from './en/alert.json';
import common from './en/common.json';
import editor from './en/editor.json';
import importText from './en/import.json';
import notification from './en/notification.json';
import onboarding from './en/onboarding.json';
import settings from './en/settings.json';
import sounds from './en/sounds.json';
import sync from './en/sync.json';

const translation = {
  alarms,
  alert,
  common,
  editor,
  import: importText,
  notification,
  onboarding,
  settings,
  sounds,
  sync,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  // Background handlers translate before any component mounts.
  initAsync: false,
  // Text components do not parse HTML, and the notification adapter escapes its own payload.
  interpolation: { escapeValue: false },
});
