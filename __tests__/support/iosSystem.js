// Runs the app with a real iOS scheduler on its fake native modules. Import this file first.
import { createAlarmKitDevice } from '../adapters/createAlarmKitDevice';
import { createNotifeeDevice } from '../adapters/createNotifeeDevice';
import { createAlarmScheduler } from '../../src/adapters/scheduler/alarmScheduler';
import { createNotifier } from '../../src/adapters/scheduler/notifier';
import { SECOND_MS } from '../../src/constants/time';
import { actOnDevice, launchApp, readStoredRecords, renderApp } from './renderApp';
import { advanceTimers } from './screenSteps';

function createAlarmKitSystem() {
  const { alarmKit, nativeModule, notifee } = createAlarmKitDevice();
  const getRequests = isAlerting =>
    alarmKit
      .getAlarms()
      .filter(alarm => alarm.isAlerting === isAlerting)
      .map(({ request }) => request);
  return {
    ...alarmKit,
    nativeModule,
    notifee,
    getPendingTriggers: () => getRequests(false),
    getAlertIds: () => getRequests(true).map(({ id }) => id),
    startProcess() {},
    mockScheduling: () => jest.spyOn(nativeModule, 'scheduleSystemAlarm'),
    mockCancelling: () => jest.spyOn(nativeModule, 'cancelSystemAlarm'),
  };
}

function createNotificationSystem() {
  const { notifee, alarmSystem } = createNotifeeDevice();
  const parseTrigger = ({ data }) => JSON.parse(data.trigger);
  return {
    notifee,
    nativeModule: alarmSystem.nativeModule,
    reportCalendarChange: alarmSystem.reportCalendarChange,
    getPendingTriggers: () =>
      notifee.getAlarmRequests().map(({ notification }) => parseTrigger(notification)),
    getAlertIds: () => [
      ...new Set(
        [...notifee.state.displayed.values()]
          .filter(({ data }) => data?.trigger)
          .map(notification => parseTrigger(notification).id),
      ),
    ],
    deliverDueAlarms: notifee.deliverDueTriggers,
    pressAction: notifee.pressAction,
    swipeAway: notifee.swipeAway,
    setPermission: permission => Object.assign(notifee.state, { permission }),
    killProcess: () => notifee.setProcessState('terminated'),
    startProcess: () => notifee.setProcessState('foreground'),
    reboot() {
      alarmSystem.reboot();
      notifee.state.displayed.clear();
    },
    mockScheduling: () => jest.spyOn(notifee.nativeModule, 'createTriggerNotification'),
    mockCancelling: () => jest.spyOn(notifee.nativeModule, 'cancelTriggerNotificationsWithIds'),
  };
}

/**
 * `platform` is 'ios' (AlarmKit) or 'iosLegacy'. Returns the system's controls, and `options`
 * extended for `renderApp` or `startApp`.
 */
export function createIosSystem(platform, { setUpDevice, ...options }) {
  const system = platform === 'ios' ? createAlarmKitSystem() : createNotificationSystem();
  function setUpIosDevice(adapters) {
    adapters.alarmScheduler = createAlarmScheduler();
    adapters.notifier = createNotifier();
    return setUpDevice?.(adapters);
  }
  return { system, appOptions: { ...options, platform, setUpDevice: setUpIosDevice } };
}

export async function renderIosApp(platform, options) {
  const { system, appOptions } = createIosSystem(platform, options);
  let app = await renderApp(appOptions);
  const { adapters } = app;

  return {
    system,
    adapters,
    moveToForeground: () => app.moveToForeground(),
    moveToBackground: () => app.moveToBackground(),
    select: selector => selector(app.store.getState()),
    dispatch: action => actOnDevice(() => app.store.dispatch(action)),
    getStoredAlarms: () => readStoredRecords(adapters).alarms,
    getPendingTimes: () => system.getPendingTriggers().map(({ fireAt }) => fireAt),
    advanceTo: time =>
      actOnDevice(() => {
        jest.setSystemTime(time);
        system.deliverDueAlarms();
      }),
    /** Runs `operation` while no process exists. */
    async restart(operation) {
      app.kill();
      system.killProcess();
      await operation?.();
      system.startProcess();
      adapters.alarmScheduler = createAlarmScheduler();
      app = await launchApp(adapters);
      // iOS delays the events that it queued during the launch.
      await advanceTimers(2 * SECOND_MS);
    },
  };
}
