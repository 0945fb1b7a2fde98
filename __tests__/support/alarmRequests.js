// Steps that drive a headless test process through the requests that the screens dispatch.
import { Platform } from 'react-native';
import { selectAlarmById } from '../../src/store/alarms/selectors';
import { alarmActionRequested } from '../../src/store/alert/actions';
import { selectRingingAlerts } from '../../src/store/alert/selectors';
import { selectEditorForm } from '../../src/store/events/selectors';
import { createSaveRequest } from '../../dev/sampleData/saveRequest';
import { createTestDevice, startTestProcess, waitUntilIdle } from './startTestProcess';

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
  const openEditor = options =>
    selectEditorForm(store.getState(), { now: adapters.clock.getTime(), ...options });
  const saveForm = (form, changes) => dispatch(createSaveRequest(form, changes));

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
    openEditor,
    saveForm,
    createAlarm: (id, values) => saveForm(openEditor({ newId: id }), { title: 'Exam', ...values }),
    editAlarm: (id, changes, isDetached = false) =>
      saveForm(openEditor({ alarmId: id }), { ...changes, isDetached }),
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
