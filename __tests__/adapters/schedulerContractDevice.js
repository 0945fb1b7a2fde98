// Steps that the scheduler contract takes on a driver. A driver stands for one fresh phone with
// permission granted, and each of its functions may be async:
//   startProcess() -> a new scheduler         killProcess()
//   setPermission(permission)                 setPromptAnswer(permission)
//   deliverDueTriggers()                      isAlerting(id)
//   pressAction(id, kind)                     repeatLastPress()
//   swipeAway(id), which reports no press      reboot(), called while no process runs
//   getScheduledTriggers() -> [{ id, fireAt, title, soundFileName }], as the system will fire them
//   limitCapacity() -> the number of triggers beyond which the system refuses
//   loseSchedule(), if the system can list a trigger that it will not fire
import { SECOND_MS } from '../../src/constants/time';
import { START_TIME } from './buildTrigger';

/** Registers the hooks of a suite and returns its steps, which act on a fresh phone in each test. */
export function setUpContractDevice(createDriver) {
  let unsubscribe;
  const device = {
    async startProcess() {
      device.scheduler = await device.driver.startProcess();
      device.events = [];
      unsubscribe = device.scheduler.subscribe(async event => device.events.push(event));
    },
    async restartProcess(operation) {
      unsubscribe();
      await device.driver.killProcess();
      await operation?.();
      await device.startProcess();
      // iOS delays the events that it queued during the launch.
      await jest.advanceTimersByTimeAsync(2 * SECOND_MS);
    },
    unsubscribe: () => unsubscribe(),
    async advanceTo(time) {
      jest.setSystemTime(time);
      await device.driver.deliverDueTriggers();
      await jest.advanceTimersByTimeAsync(0);
    },
    async fireTrigger(trigger) {
      await device.scheduler.registerTrigger(trigger);
      await device.advanceTo(trigger.fireAt);
    },
    /** A press reaches the app as an event, as a pending action, or as both. Each counts once. */
    async readActions() {
      await jest.advanceTimersByTimeAsync(0);
      const actionEvents = device.events.filter(event => event.type === 'action');
      const pendingActions = await device.scheduler.getPendingActions();
      const eventActions = actionEvents.map(event => event.action);
      const hasEvent = ({ kind, trigger }) =>
        eventActions.some(action => action.kind === kind && action.trigger.id === trigger.id);
      return [...eventActions, ...pendingActions.filter(action => !hasEvent(action))];
    },
    async getScheduledIds() {
      return (await device.driver.getScheduledTriggers()).map(trigger => trigger.id);
    },
  };

  beforeEach(async () => {
    jest.useFakeTimers({ now: START_TIME });
    device.driver = await createDriver();
    await device.startProcess();
  });

  afterEach(() => {
    unsubscribe();
    jest.clearAllTimers();
  });

  return device;
}
