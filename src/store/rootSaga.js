import { fork } from 'redux-saga/effects';
import { alarmMutationHandlers, watchClock } from './alarms/sagas';
import { watchLinks } from './alert/links';
import { refreshAlerts, watchAlerts } from './alert/sagas';
import { calendarMutationHandlers, watchCalendars } from './calendars/sagas';
import { readDeviceStatus, watchDevice } from './device/sagas';
import { watchImport } from './import/sagas';
import { watchMutations } from './mutationQueue';
import { settingsMutationHandlers, watchSettings } from './settings/sagas';
import { soundMutationHandlers, watchSounds } from './sounds/sagas';
import { storageMutationHandlers, watchStorage } from './storage/sagas';

// The order matters: the first reconcile, which loads storage, must head the mutation queue, and
// the foreground reconcile must be queued before the foreground sync.
export function* rootSaga() {
  yield fork(watchMutations, {
    ...alarmMutationHandlers,
    ...calendarMutationHandlers,
    ...settingsMutationHandlers,
    ...soundMutationHandlers,
    ...storageMutationHandlers,
  });
  yield fork(readDeviceStatus);
  yield fork(refreshAlerts);

  yield fork(watchAlerts);
  yield fork(watchLinks);
  yield fork(watchClock);
  yield fork(watchDevice);
  yield fork(watchStorage);
  yield fork(watchSettings);
  yield fork(watchCalendars);
  yield fork(watchImport);
  yield fork(watchSounds);
}
