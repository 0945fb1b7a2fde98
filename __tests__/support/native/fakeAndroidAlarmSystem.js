// The Kotlin side of the AlarmSystem module. It listens to the fake notifee as the Kotlin does.
import { NATIVE_EVENT_TYPES } from './fakeNotifeeEvents';

/** Returns `{ nativeModule, state, getRingingSounds }`; assign `nativeModule` to AlarmSystem. */
export function createFakeAndroidAlarmSystem(notifeeControls) {
  const ringingDataById = new Map();
  const actionsById = new Map();
  const state = {
    wasPrompted: false,
    readinessStatus: {
      canUseFullScreenIntent: true,
      alarmVolumeRatio: 6 / 7,
      isBackgroundRestricted: false,
      isHibernationExempt: true,
      doesDoNotDisturbBlockAlarms: false,
      wereVendorSettingsOpened: false,
    },
  };

  function getRingingData() {
    return [...ringingDataById.values()].filter(data => Date.now() < Number(data.expiresAt));
  }

  function recordPress({ id, data }, kind) {
    const actionId = `${id}:${kind}`;
    ringingDataById.delete(id);
    notifeeControls.state.displayed.delete(id);
    if (!actionsById.has(actionId)) {
      actionsById.set(actionId, { actionId, kind, trigger: data.trigger, pressedAt: Date.now() });
    }
  }

  notifeeControls.addNativeListener(({ type, detail: { notification, pressAction } }) => {
    if (type === NATIVE_EVENT_TYPES.delivered && notifeeControls.state.permission === 'granted') {
      ringingDataById.set(notification.id, notification.data);
    } else if (type === NATIVE_EVENT_TYPES.actionPress) {
      recordPress(notification, pressAction.id);
    }
  });

  return {
    state,
    getRingingSounds: () =>
      getRingingData().map(data => ({ kind: data.soundKind, fileName: data.soundFileName })),
    nativeModule: {
      async stopAlarmSound(id) {
        ringingDataById.delete(id);
      },
      getRingingTriggers: async () => getRingingData().map(data => data.trigger),
      // SharedPreferences keeps no order.
      getPendingActions: async () =>
        [...actionsById.values()].reverse().map(action => JSON.stringify(action)),
      async acknowledgeActions(actionIds) {
        actionIds.forEach(actionId => actionsById.delete(actionId));
      },
      requestUnlock: jest.fn(async () => true),
      closeAlert: jest.fn(async () => {}),
      getReadinessStatus: async () => state.readinessStatus,
      openFullScreenIntentSettings: jest.fn(async () => {}),
      canPromptForNotifications: async () => !state.wasPrompted,
      async recordVendorSettingsOpened() {
        state.readinessStatus.wereVendorSettingsOpened = true;
      },
      async recordNotificationPrompt() {
        state.wasPrompted = true;
      },
    },
  };
}
