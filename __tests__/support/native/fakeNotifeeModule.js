// NativeModules.NotifeeApiModule, with the payloads and faults of notifee's native source. Import
// this file before anything that imports notifee, which looks its native module up when it loads.
import { NativeModules, Platform } from 'react-native';
import { createNotifeeEvents, NATIVE_EVENT_TYPES } from './fakeNotifeeEvents';

const AUTHORIZATION_BY_PERMISSION = { undetermined: -1, denied: 0, granted: 1 };
const ANDROID_DISPLAYED_TYPE = 1;
const ANDROID_ALARM_LIMIT = 500;
const IOS_REQUEST_LIMIT = 64;

NativeModules.NotifeeApiModule = { ANDROID_API_LEVEL: 36, addListener() {}, removeListeners() {} };

/** True for the first notification of an alarm, and false for a follow-up or a notice. */
export const isInitialNotification = ({ id, data }) =>
  Boolean(data?.trigger) && JSON.parse(data.trigger).id === id;

function createAndroidMethods(state) {
  function readSettings() {
    // Android reports a permission that was never requested as denied.
    const authorizationStatus = state.permission === 'granted' ? 1 : 0;
    return { authorizationStatus, android: { alarm: state.canScheduleExactAlarms ? 1 : 0 } };
  }
  return {
    readSettings,
    storeRequest(request) {
      const scheduledCount = [...state.requests.values()].filter(item => item.isScheduled).length;
      const isAtLimit = scheduledCount >= ANDROID_ALARM_LIMIT;
      const isScheduled = state.canScheduleExactAlarms && !isAtLimit;
      state.requests.set(request.notification.id, { ...request, isScheduled });
      if (isAtLimit) {
        throw new Error(
          'java.lang.IllegalStateException: Maximum limit of concurrent alarms 500 reached for uid',
        );
      }
    },
    async cancelAllNotificationsWithIds(ids, type) {
      ids.forEach(id =>
        (type === ANDROID_DISPLAYED_TYPE ? state.displayed : state.requests).delete(id),
      );
    },
    async createChannels(channels) {
      // Android renames an existing channel. Its other settings belong to the user.
      channels.forEach(channel => {
        const { id, name, description } = channel;
        state.channels[id] = { ...(state.channels[id] ?? channel), name, description };
      });
    },
    getChannel: async channelId => state.channels[channelId] ?? null,
    isChannelBlocked: async channelId => state.channels[channelId]?.importance === 0,
    openAlarmPermissionSettings: jest.fn(async () => {}),
    openNotificationSettings: jest.fn(async () => {}),
  };
}

function createIosMethods(state) {
  return {
    readSettings: () => ({
      authorizationStatus: AUTHORIZATION_BY_PERMISSION[state.permission],
      ios: { sound: state.isSoundEnabled ? 1 : 0 },
    }),
    storeRequest(request) {
      state.requests.set(request.notification.id, { ...request, isScheduled: true });
      if (state.requests.size > IOS_REQUEST_LIMIT) {
        state.requests.delete(state.requests.keys().next().value);
      }
    },
    cancelTriggerNotification: async id => state.requests.delete(id),
    cancelTriggerNotificationsWithIds: async ids => ids.forEach(id => state.requests.delete(id)),
    cancelDisplayedNotification: async id => state.displayed.delete(id),
    cancelDisplayedNotificationsWithIds: async ids => ids.forEach(id => state.displayed.delete(id)),
    async setNotificationCategories(categories) {
      state.categories = categories;
    },
  };
}

function createNativeMethods(state, events) {
  const { readSettings, storeRequest, ...platformMethods } =
    Platform.OS === 'android' ? createAndroidMethods(state) : createIosMethods(state);
  return {
    ...platformMethods,
    getNotificationSettings: async () => readSettings(),
    requestPermission: jest.fn(async () => {
      state.permission =
        state.permission === 'undetermined' ? state.promptAnswer : state.permission;
      return readSettings();
    }),
    async createTriggerNotification(notification, trigger) {
      storeRequest({ notification, trigger });
      events.emit(NATIVE_EVENT_TYPES.triggerCreated, { notification });
    },
    async displayNotification(notification) {
      if (state.permission === 'granted') {
        state.displayed.set(notification.id, notification);
        events.emit(NATIVE_EVENT_TYPES.delivered, { notification });
      }
    },
    getTriggerNotificationIds: async () => [...state.requests.keys()],
    async getTriggerNotifications() {
      if (!state.isDatabaseReadable) {
        throw new Error('java.lang.IllegalStateException: Bad magic number for Bundle');
      }
      return [...state.requests.values()].map(({ notification, trigger }) => ({
        notification,
        trigger,
      }));
    },
    getDisplayedNotifications: async () =>
      [...state.displayed].map(([id, notification]) => ({ id, notification })),
  };
}

function unscheduleRequests(requests) {
  requests.forEach(request => {
    request.isScheduled = false;
  });
}

/** Resets the native module to a fresh phone with permission granted, and returns its controls. */
export function installFakeNotifeeModule() {
  const isAndroid = Platform.OS === 'android';
  const events = createNotifeeEvents();
  const state = {
    permission: 'granted',
    promptAnswer: 'granted',
    canScheduleExactAlarms: true,
    isDatabaseReadable: true,
    isSoundEnabled: true,
    channels: {},
    categories: [],
    requests: new Map(),
    displayed: new Map(),
  };
  const nativeModule = Object.assign(
    NativeModules.NotifeeApiModule,
    createNativeMethods(state, events),
  );
  const getScheduledRequests = () => [...state.requests.values()].filter(item => item.isScheduled);
  const getDueRequests = () =>
    getScheduledRequests().filter(({ trigger }) => trigger.timestamp <= Date.now());
  let lastPress;

  async function deliverNotification(notification) {
    if (state.permission === 'granted') {
      state.displayed.set(notification.id, notification);
    }
    const isReported = isAndroid || events.isInForeground();
    const handling = isReported && events.emit(NATIVE_EVENT_TYPES.delivered, { notification });
    // The id leaves the list only after the event.
    await Promise.resolve();
    state.requests.delete(notification.id);
    await handling;
  }

  function pressNotification(id, type, pressActionId) {
    const notification = state.displayed.get(id);
    if (!isAndroid) {
      state.displayed.delete(id);
    }
    lastPress = [type, { notification, pressAction: { id: pressActionId } }];
    return events.emit(...lastPress);
  }

  return {
    ...events,
    state,
    nativeModule,
    getScheduledRequests,
    getAlarmRequests: () =>
      getScheduledRequests().filter(({ notification }) => isInitialNotification(notification)),
    deliverDueTriggers: () =>
      Promise.all(getDueRequests().map(({ notification }) => deliverNotification(notification))),
    /** Android fires the due alarms at a process in which notifee cannot run. */
    dropDueAlarms: () => unscheduleRequests(getDueRequests()),
    pressAction: (id, kind) => pressNotification(id, NATIVE_EVENT_TYPES.actionPress, kind),
    pressBody: id => pressNotification(id, NATIVE_EVENT_TYPES.press, 'default'),
    repeatLastPress: () => events.emit(...lastPress),
    swipeAway(id) {
      const notification = state.displayed.get(id);
      state.displayed.delete(id);
      return events.emit(NATIVE_EVENT_TYPES.dismissed, { notification });
    },
    /** Android cancels the alarms, and notifee's database keeps listing them. */
    forceStop: () => unscheduleRequests(state.requests),
  };
}
