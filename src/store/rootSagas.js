import { alarmMutationHandlers } from './edits/mutationHandlers';
import { watchLinks } from './alert/links';
import { refreshAlerts, watchAlerts, watchClock } from './alert/sagas';
import { calendarMutationHandlers } from './calendars/mutationHandlers';
import { watchCalendars } from './calendars/sagas';
import { readDeviceStatus, watchDevice } from './device/sagas';
import { watchImport } from './import/sagas';
import { watchMutations } from './core/mutationQueue';
import { settingsMutationHandlers, watchSettings } from './settings/sagas';
import { soundMutationHandlers } from './soundLibrary/mutationHandlers';
import { watchSounds } from './soundLibrary/sagas';
import { storageMutationHandlers, watchStorage } from './storage/sagas';

const mutationHandlers = {
  ...alarmMutationHandlers,
  ...calendarMutationHandlers,
  ...settingsMutationHandlers,
  ...soundMutationHandlers,
  ...storageMutationHandlers,
};

// Each saga is a root of its own, so that an uncaught exception in one does not disable Stop.
// The order matters: the first reconcile, which loads storage, must head the mutation queue, and
// the foreground reconcile must be queued before the foreground sync.
export const rootSagas = [
  () => watchMutations(mutationHandlers),
  readDeviceStatus,
  refreshAlerts,
  watchAlerts,
  watchLinks,
  watchClock,
  watchDevice,
  watchStorage,
  watchSettings,
  watchCalendars,
  watchImport,
  watchSounds,
];
