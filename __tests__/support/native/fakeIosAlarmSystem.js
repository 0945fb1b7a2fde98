// The AlarmSystem module of iOS, with the behavior and the JSON of the Swift.
import { createFakeAlarmRegistry } from './fakeAlarmRegistry';
import { createFakeIncomingItems } from './fakeIncomingItems';
import { createFakeModuleEvents } from './fakeModuleEvents';

// Swift's JSON encoder omits a nil property.
const encodeJson = value => JSON.stringify(value, (key, field) => field ?? undefined);

function createAlarmKitFunctions({ alarmKit: { state }, getAlarms, scheduleAlarm, cancelAlarm }) {
  return {
    getAlarmPermission: async () => state.permission,
    async requestAlarmPermission() {
      state.permission =
        state.permission === 'undetermined' ? state.promptAnswer : state.permission;
      return state.permission;
    },
    getSystemAlarms: async triggerId => encodeJson(getAlarms(triggerId)),
    scheduleSystemAlarm: async requestJson => scheduleAlarm(JSON.parse(requestJson)),
    cancelSystemAlarm: async systemId => cancelAlarm(systemId),
    stopSystemAlarm: async systemId => cancelAlarm(systemId),
  };
}

/** Returns `{ module, controls }`. Alarms and files outlive `controls.killProcess()`. */
export function createFakeIosAlarmSystem({ hasAlarmKit = true } = {}) {
  const actionsById = new Map();
  const ledgerEntriesById = new Map();
  const { addListener, sendEvent, removeListeners } = createFakeModuleEvents();
  const { takeIncomingItems, receiveItem } = createFakeIncomingItems(sendEvent);
  const storeAction = action => actionsById.set(action.actionId, action);
  const registry = createFakeAlarmRegistry({
    onChange: () => sendEvent('onAlarmsChanged'),
    storeAction,
  });
  const { endAlerts, ...alarmKitControls } = registry.alarmKit.controls;
  let bootTime = 0;

  const module = {
    ...(hasAlarmKit && createAlarmKitFunctions(registry)),
    addListener,
    takeIncomingItems,
    isAlarmKitAvailable: () => hasAlarmKit,
    getBootTime: async () => bootTime,
    // A Swift dictionary returns its values in no defined order.
    getPendingActions: async () => encodeJson([...actionsById.values()].reverse()),
    async storeAction(actionJson) {
      storeAction(JSON.parse(actionJson));
    },
    acknowledgeActions: async actionIds => actionIds.forEach(id => actionsById.delete(id)),
    readLedger: async () => encodeJson(Object.fromEntries(ledgerEntriesById)),
    async writeLedgerEntry(id, entryJson) {
      ledgerEntriesById.set(id, entryJson);
    },
    async removeLedgerEntry(id) {
      ledgerEntriesById.delete(id);
    },
  };

  const controls = {
    ...alarmKitControls,
    receiveItem,
    killProcess: removeListeners,
    reportCalendarChange: () => sendEvent('onCalendarChanged'),
    reboot() {
      bootTime = Date.now();
      endAlerts();
    },
  };

  return { module, controls };
}
