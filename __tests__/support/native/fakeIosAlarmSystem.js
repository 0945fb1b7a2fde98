// The AlarmKit functions of the AlarmSystem module, with the behavior and the JSON of the Swift.
import { randomUUID } from 'node:crypto';

// Swift's JSON encoder omits a nil property.
const encodeJson = value => JSON.stringify(value, (key, field) => field ?? undefined);

/** Returns `{ module, controls }`. Alarms and pending actions outlive `controls.killProcess()`. */
export function createFakeIosAlarmSystem({ permission: initialPermission = 'granted' } = {}) {
  let permission = initialPermission;
  let promptAnswer = 'granted';
  let alarmLimit = Infinity;
  let alarms = [];
  let pendingActions = [];
  let lastPress = null;
  const listeners = new Set();

  const emitChange = () => listeners.forEach(listener => listener({}));

  function scheduleAlarm(request) {
    if (permission !== 'granted') {
      throw new Error(`AlarmKit received trigger ${request.id} with permission=${permission}`);
    }
    if (alarms.length >= alarmLimit) {
      throw Object.assign(new Error('AlarmKit is at its alarm limit'), { code: 'LIMIT_REACHED' });
    }
    alarms.push({ systemId: randomUUID().toUpperCase(), isAlerting: false, request });
  }

  function removeAlarm(systemId) {
    const wasAlerting = alarms.some(alarm => alarm.systemId === systemId && alarm.isAlerting);
    alarms = alarms.filter(alarm => alarm.systemId !== systemId);
    if (wasAlerting) {
      emitChange();
    }
  }

  function scheduleSnooze(request, pressedAt) {
    const findSnooze = () =>
      alarms.find(
        ({ request: candidate }) =>
          candidate.alarmId === request.alarmId && candidate.previousFireAt === request.fireAt,
      )?.request;
    if (!findSnooze() && alarms.length < alarmLimit) {
      const fireAt = pressedAt + request.snoozeDurationMs;
      scheduleAlarm({ ...request, id: randomUUID(), previousFireAt: request.fireAt, fireAt });
    }
    const nextRequest = findSnooze();
    return nextRequest && { id: nextRequest.id, fireAt: nextRequest.fireAt };
  }

  function performAction({ kind, alarm: { systemId, request } }) {
    const pressedAt = Date.now();
    removeAlarm(systemId);
    const nextTrigger = kind === 'snooze' ? scheduleSnooze(request, pressedAt) : null;
    // A Swift dictionary returns its values in no defined order.
    pendingActions.unshift({ actionId: randomUUID(), kind, pressedAt, request, nextTrigger });
    emitChange();
  }

  const module = {
    addListener(eventName, listener) {
      if (eventName === 'onAlarmsChanged') {
        listeners.add(listener);
      }
      return { remove: () => listeners.delete(listener) };
    },
    isAlarmKitAvailable: () => true,
    getAlarmPermission: async () => permission,
    async requestAlarmPermission() {
      permission = permission === 'undetermined' ? promptAnswer : permission;
      return permission;
    },
    getSystemAlarms: async triggerId =>
      encodeJson(alarms.filter(({ request }) => triggerId === null || request.id === triggerId)),
    scheduleSystemAlarm: async requestJson => scheduleAlarm(JSON.parse(requestJson)),
    cancelSystemAlarm: async systemId => removeAlarm(systemId),
    stopSystemAlarm: async systemId => removeAlarm(systemId),
    getPendingActions: async () => encodeJson(pendingActions),
    async acknowledgeActions(actionIds) {
      pendingActions = pendingActions.filter(({ actionId }) => !actionIds.includes(actionId));
    },
  };

  const controls = {
    getAlarms: () => [...alarms],
    killProcess: () => listeners.clear(),
    setPermission(value) {
      permission = value;
    },
    setPromptAnswer(value) {
      promptAnswer = value;
    },
    setAlarmLimit(value) {
      alarmLimit = value;
    },
    deliverDueAlarms() {
      const dueAlarms = alarms.filter(
        ({ isAlerting, request }) => !isAlerting && request.fireAt <= Date.now(),
      );
      if (permission === 'granted' && dueAlarms.length > 0) {
        dueAlarms.forEach(alarm => Object.assign(alarm, { isAlerting: true }));
        emitChange();
      }
    },
    pressAction(triggerId, kind) {
      const alarm = alarms.find(
        ({ isAlerting, request }) => isAlerting && request.id === triggerId,
      );
      if (!alarm || !['stop', alarm.request.buttonAction].includes(kind)) {
        throw new Error(`No alert of trigger ${triggerId} has a button of kind=${kind}`);
      }
      lastPress = { kind, alarm };
      performAction(lastPress);
    },
    repeatLastPress: () => performAction(lastPress),
  };

  return { module, controls };
}
