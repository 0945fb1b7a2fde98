// Steps that drive a headless test process through the requests that the screens dispatch.
import { Platform } from 'react-native';
import { MANUAL_SOURCE_FIELDS } from '../../src/domain/alarms/record';
import { alarmSaveRequested } from '../../src/store/alarms/actions';
import { selectAlarmById } from '../../src/store/alarms/selectors';
import { alarmActionRequested } from '../../src/store/alert/actions';
import { selectRingingAlerts } from '../../src/store/alert/selectors';
import { toIsoString } from '../../src/utils/zonedTime';
import { createTestDevice, startTestProcess, waitUntilIdle } from './startTestProcess';

export function createAlarmValues({ fireAt, ...values }) {
  return {
    title: 'Exam',
    fireAt: toIsoString(fireAt),
    timeZone: 'Europe/London',
    link: null,
    notes: null,
    soundId: null,
    ...MANUAL_SOURCE_FIELDS,
    ...values,
  };
}

export async function launchProcess(adapters) {
  const { store, stop } = await startTestProcess(adapters);
  const system = adapters.alarmScheduler.controls;
  const getAlarm = id => selectAlarmById(store.getState(), id);

  async function run(operation) {
    const result = operation();
    await waitUntilIdle();
    return result;
  }
  const dispatch = action => run(() => store.dispatch(action));

  return {
    adapters,
    system,
    run,
    dispatch,
    getAlarm,
    kill: stop,
    select: selector => selector(store.getState()),
    getTriggerTimes: () => system.getPendingTriggers().map(trigger => trigger.fireAt),
    advanceClock: durationMs => run(() => adapters.clock.controls.advance(durationMs)),
    createAlarm: (id, values) =>
      dispatch(alarmSaveRequested({ id, values: createAlarmValues(values), changedFields: [] })),
    editAlarm(id, changes, isDetached = false) {
      const fireAt = changes.fireAt ? toIsoString(changes.fireAt) : getAlarm(id).fireAt;
      const values = { ...getAlarm(id), ...changes, fireAt };
      const changedFields = Object.keys(changes);
      return dispatch(alarmSaveRequested({ id, values, changedFields, isDetached }));
    },
    pressOnAlertScreen(kind) {
      const [alarm] = selectRingingAlerts(store.getState());
      return dispatch(alarmActionRequested({ kind, alarm }));
    },
    async moveToForeground() {
      await run(() => adapters.appLifecycle.controls.setActive(false));
      await run(() => adapters.appLifecycle.controls.setActive(true));
    },
    restart() {
      stop();
      return launchProcess(adapters);
    },
  };
}

/** Takes the options of `createTestDevice`; the platform defaults to the Jest project's. */
export async function startApp(options) {
  return launchProcess(await createTestDevice({ platform: Platform.OS, ...options }));
}
