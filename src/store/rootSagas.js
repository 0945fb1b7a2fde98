import { refreshAlerts, watchAlerts, watchClock } from './alert/sagas';
import { watchCalendarChanges } from './calendars/changes';
import { watchMutations } from './core/mutationQueue';
import { readDeviceStatus, watchDevice } from './device/sagas';
import { watchDiagnostics } from './diagnostics/sagas';
import { damagedRecordMutationHandlers } from './edits/damagedRecords';
import { alarmMutationHandlers } from './edits/mutationHandlers';
import { watchImport } from './import/sagas';
import { watchLinks } from './links/sagas';
import { schedulerMutationHandlers } from './scheduler/mutationHandlers';
import { watchAlarmPermission } from './scheduler/permission';
import { settingsMutationHandlers, watchSettings } from './settings/sagas';
import { watchSharedText } from './sharedText/sagas';
import { soundMutationHandlers } from './soundLibrary/mutationHandlers';
import { watchSounds } from './soundLibrary/sagas';
import { requireLoadedStorage } from './storage/loadGuard';
import { syncMutationHandlers } from './sync/mutationHandlers';
import { watchCalendars } from './sync/sagas';

const mutationHandlers = {
  ...schedulerMutationHandlers,
  ...requireLoadedStorage({
    ...alarmMutationHandlers,
    ...syncMutationHandlers,
    ...damagedRecordMutationHandlers,
    ...settingsMutationHandlers,
    ...soundMutationHandlers,
  }),
};

// Each saga is a root of its own, so that an uncaught exception in one does not disable Stop.
// The order matters: the first reconcile, which loads storage, must be first in the mutation queue, and
// the foreground reconcile must be queued before the foreground sync.
export const rootSagas = [
  watchDiagnostics,
  () => watchMutations(mutationHandlers),
  readDeviceStatus,
  refreshAlerts,
  watchAlerts,
  watchLinks,
  watchClock,
  watchDevice,
  watchAlarmPermission,
  watchSettings,
  watchCalendars,
  watchCalendarChanges,
  watchImport,
  watchSharedText,
  watchSounds,
];
