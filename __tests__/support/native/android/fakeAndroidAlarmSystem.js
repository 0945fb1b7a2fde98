// The Kotlin side of the AlarmSystem module, and what Android does to it.
import { createFakeIncomingItems } from '../fakeIncomingItems';
import { createFakeModuleEvents } from '../fakeModuleEvents';
import { createFakeAlarmController } from './fakeAlarmController';

function createSettingsFunctions(state) {
  return {
    requestUnlock: jest.fn(async () => true),
    closeAlert: jest.fn(async () => {}),
    getReadinessStatus: async () => state.readinessStatus,
    openFullScreenIntentSettings: jest.fn(async () => {}),
    canPromptForNotifications: async () => !state.wasPrompted,
    async recordNotificationPrompt() {
      state.wasPrompted = true;
    },
    async recordVendorSettingsOpened() {
      state.readinessStatus.wereVendorSettingsOpened = true;
    },
  };
}

function createTriggerFunctions({ storedActionsById }, registry) {
  function register(serializedTrigger) {
    const trigger = JSON.parse(serializedTrigger);
    registry.register(trigger);
    return trigger.id;
  }

  return {
    saveTrigger: async serializedTrigger => register(serializedTrigger),
    ringTrigger: async serializedTrigger => registry.ringNow(register(serializedTrigger)),
    cancelTrigger: async id => registry.cancel(id),
    silenceTrigger: async id => registry.silence(id),
    // SharedPreferences keeps no order, and JSONObject omits a null.
    getTriggerRecords: async () =>
      registry
        .getRecords()
        .reverse()
        .map(record => JSON.stringify(record, (_, value) => value ?? undefined)),
    getStoredActions: async () => [...storedActionsById.values()].reverse(),
    async storeAction(actionId, serializedAction) {
      storedActionsById.set(actionId, serializedAction);
    },
    async acknowledgeActions(actionIds) {
      registry.acknowledgePresses(actionIds);
      actionIds.forEach(actionId => storedActionsById.delete(actionId));
    },
  };
}

/** Each control that reaches JavaScript resolves when its headless tasks have finished. */
function createAlertControls(notifee, controller) {
  const { registry, notificationsById, soundsById } = controller;
  let lastPress;

  function pressAction(id, kind) {
    lastPress = [id, kind];
    controller.handlePress(id, kind);
    return controller.waitForTasks();
  }

  function deliverFallback() {
    registry.expireRingingRecords();
    controller.deliverDue();
    return controller.waitForTasks();
  }

  return {
    pressAction,
    deliverFallback,
    /** The ids of all sounds that have started, in order. */
    startedSoundIds: controller.startedSoundIds,
    getRingingSounds: () => [...soundsById.values()],
    getNotifications: () => [...notificationsById].map(([id, content]) => ({ id, ...content })),
    isAlerting: id => soundsById.has(id) || notificationsById.has(id),
    pressBody: id => pressAction(id, 'default'),
    repeatLastPress: () => pressAction(...lastPress),
    swipeAway: id => notificationsById.delete(id),
    async deliverDueTriggers() {
      // Kotlin replaces notifee's receiver in a process that has not initialized notifee.
      await (controller.canRunReactNative()
        ? notifee.deliverDueTriggers()
        : notifee.dropDueAlarms());
      await deliverFallback();
    },
  };
}

function createSystemControls(state, notifee, controller) {
  let hasSyncJob = false;

  function reboot() {
    state.isUnlocked = false;
    notifee.forceStop();
    controller.registry.restartProcess();
    controller.soundsById.clear();
    controller.notificationsById.clear();
  }

  return {
    /** Leaves the phone locked, in direct boot. */
    reboot,
    upgradeSystem() {
      reboot();
      notifee.state.isDatabaseReadable = false;
    },
    /** AppStartup.kt, and then BOOT_COMPLETED. */
    unlock() {
      state.isUnlocked = true;
      if (!notifee.state.isDatabaseReadable) {
        notifee.state.requests.clear();
        notifee.state.isDatabaseReadable = true;
      }
      hasSyncJob = true;
    },
    notifyCalendarChange() {
      hasSyncJob = true;
    },
    /** Runs BackgroundSyncService if a job is due. */
    runJobs() {
      if (hasSyncJob) {
        hasSyncJob = false;
        controller.runTask('OnTheDotBackgroundSync', {});
      }
      return controller.waitForTasks();
    },
  };
}

/** Returns `{ nativeModule, state }` and the controls. Assign `nativeModule` to AlarmSystem. */
export function createFakeAndroidAlarmSystem(notifee) {
  const state = {
    isUnlocked: true,
    isBackupRunning: false,
    wasPrompted: false,
    storedActionsById: new Map(),
    readinessStatus: {
      canUseFullScreenIntent: true,
      alarmVolumeRatio: 6 / 7,
      isBackgroundRestricted: false,
      isHibernationExempt: true,
      doesDoNotDisturbBlockAlarms: false,
      wereVendorSettingsOpened: false,
    },
  };
  const controller = createFakeAlarmController(notifee, state);
  const { addListener, sendEvent } = createFakeModuleEvents();
  const { takeIncomingItems, receiveItem } = createFakeIncomingItems(sendEvent);

  return {
    state,
    receiveItem,
    ...createAlertControls(notifee, controller),
    ...createSystemControls(state, notifee, controller),
    getFallbackTriggers: () =>
      controller.registry.getRecords().filter(record => record.state === 'PENDING'),
    nativeModule: {
      addListener,
      takeIncomingItems,
      ...createTriggerFunctions(state, controller.registry),
      ...createSettingsFunctions(state),
    },
  };
}
