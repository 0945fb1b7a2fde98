// AlarmController.kt with its sound, its notifications and its listener on the fake notifee.
import { NATIVE_EVENT_TYPES } from '../fakeNotifeeEvents';
import { createFakeTriggerRegistry } from './fakeTriggerRegistry';

function upgradeVersion1Trigger({ trigger, expiresAt, soundKind, soundFileName }) {
  const addedFields = expiresAt && {
    timeoutMs: 600_000,
    snoozeDurationMs: 300_000,
    isSoundImported: soundKind === 'imported',
    soundFileName,
    stopLabel: 'Stop',
    snoozeLabel: 'Snooze 5 min',
  };
  return { ...JSON.parse(trigger), ...addedFields };
}

/** `phoneState` is `{ isUnlocked, isBackupRunning }`. */
export function createFakeAlarmController(notifee, phoneState) {
  const notificationsById = new Map();
  const soundsById = new Map();
  const startedSoundIds = [];
  const runningTasks = [];
  const canRunReactNative = () => phoneState.isUnlocked && !phoneState.isBackupRunning;

  function buildNotification(record) {
    const isRinging = record.state === 'RINGING';
    const ringingText = phoneState.isUnlocked ? record.body : null;
    return {
      title: record.title,
      text: isRinging ? ringingText : record.missedLabel,
      isOngoing: isRinging,
      fullScreenActivity: canRunReactNative() ? 'AlarmActivity' : 'PlainAlertActivity',
      buttons: [
        ...(record.link && canRunReactNative() ? [record.openLabel] : []),
        ...(isRinging ? [record.stopLabel, record.snoozeLabel] : []),
      ],
    };
  }

  function updateAlert(record) {
    const { id, state, isSoundImported, soundFileName } = record;
    if (state !== 'RINGING') {
      soundsById.delete(id);
    } else if (!soundsById.has(id)) {
      soundsById.set(id, isSoundImported && !phoneState.isUnlocked ? 'chime.wav' : soundFileName);
      startedSoundIds.push(id);
    }
    notifee.state.displayed.delete(id);
    notificationsById.delete(id);
    if (state !== 'CLOSED') {
      notificationsById.set(id, buildNotification(record));
    }
  }

  const registry = createFakeTriggerRegistry({
    canAlert: () => notifee.state.permission === 'granted',
    onChange: updateAlert,
  });

  function runTask(taskKey, data) {
    if (canRunReactNative()) {
      runningTasks.push(notifee.runHeadlessTask(taskKey, data));
    }
  }

  const sendEvent = (type, triggerId) => runTask('OnTheDotAlarmEvent', { type, triggerId });

  function handlePress(id, kind) {
    if (kind !== 'default') {
      registry.recordPress(id, kind);
    }
    sendEvent(kind === 'default' ? 'pressed' : 'changed', id);
  }

  notifee.addNativeListener(({ type, detail: { notification, pressAction } }) => {
    const isDelivery = type === NATIVE_EVENT_TYPES.delivered;
    if (notification?.data?.trigger && (isDelivery || pressAction)) {
      registry.register(upgradeVersion1Trigger(notification.data));
      if (isDelivery) {
        registry.deliver(notification.id);
        sendEvent('delivered', notification.id);
      } else {
        handlePress(notification.id, pressAction.id);
      }
    }
  });

  return {
    registry,
    notificationsById,
    soundsById,
    startedSoundIds,
    canRunReactNative,
    runTask,
    handlePress,
    deliverDue: () => registry.deliverDue().forEach(id => sendEvent('delivered', id)),
    waitForTasks: () => Promise.all(runningTasks.splice(0)),
  };
}
