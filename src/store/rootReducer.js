import { combineReducers } from '@reduxjs/toolkit';
import { alarmsReducer } from './alarms/slice';
import { alertReducer } from './alert/slice';
import { calendarsReducer } from './calendars/slice';
import { deviceReducer } from './device/slice';
import { eventsReducer } from './events/slice';
import { importReducer } from './import/slice';
import { noticesReducer } from './notices/slice';
import { schedulerReducer } from './scheduler/slice';
import { settingsReducer } from './settings/slice';
import { sharedTextReducer } from './sharedText/slice';
import { soundsReducer } from './sounds/slice';
import { storageReducer } from './storage/slice';

export const rootReducer = combineReducers({
  alarms: alarmsReducer,
  alert: alertReducer,
  calendars: calendarsReducer,
  device: deviceReducer,
  events: eventsReducer,
  import: importReducer,
  notices: noticesReducer,
  scheduler: schedulerReducer,
  settings: settingsReducer,
  sharedText: sharedTextReducer,
  sounds: soundsReducer,
  storage: storageReducer,
});
