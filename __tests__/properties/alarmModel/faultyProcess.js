import { createAppStore } from '../../../src/store/createAppStore';

const FAULT_INJECTED_METHODS_BY_ADAPTER = {
  keyValueStorage: ['getAllEntries', 'setItem', 'removeItem'],
  calendarSource: ['getPermission', 'getCalendars', 'getEvents', 'getEventById'],
  alarmScheduler: [
    'getPermission',
    'listTriggers',
    'registerTrigger',
    'cancelTrigger',
    'ringNow',
    'silenceAlert',
    'storeAction',
    'getPendingActions',
    'acknowledgeActions',
  ],
};

const createPendingPromise = () => new Promise(() => {});

/**
 * Starts the real store on `device`. `consumeFault(methodName)` runs before each device call and returns null,
 * 'failure', 'deathBefore' or 'deathAfter'. No call of a dead process reaches the device.
 */
export function startFaultyProcess(device, consumeFault) {
  const appProcess = { isDead: false };

  async function callWithFault(adapter, methodName, parameters) {
    const fault = appProcess.isDead ? 'deathBefore' : consumeFault(methodName);
    if (fault === 'failure') {
      throw new Error(`Injected failure of ${methodName}`);
    }
    appProcess.isDead = fault !== null;
    if (fault === 'deathBefore') {
      return createPendingPromise();
    }
    const result = await adapter[methodName](...parameters);
    return appProcess.isDead ? createPendingPromise() : result;
  }

  const adapters = { ...device };
  for (const [adapterName, methodNames] of Object.entries(FAULT_INJECTED_METHODS_BY_ADAPTER)) {
    adapters[adapterName] = { ...device[adapterName] };
    for (const methodName of methodNames) {
      adapters[adapterName][methodName] = (...parameters) =>
        callWithFault(device[adapterName], methodName, parameters);
    }
  }
  return Object.assign(appProcess, createAppStore(adapters));
}
