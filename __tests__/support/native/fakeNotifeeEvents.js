// Hands notifee's native events to its JavaScript the way each platform's native module does.
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

export const NATIVE_EVENT_TYPES = {
  dismissed: 0,
  press: 1,
  actionPress: 2,
  delivered: 3,
  appBlocked: 4,
  triggerCreated: 7,
};

const resolversByTaskId = new Map();
let lastTaskId = 0;

NativeModules.HeadlessJsTaskSupport = {
  notifyTaskFinished: taskId => resolversByTaskId.get(taskId)?.(),
};

// Each process of a test registers its tasks with the same AppRegistry, which warns about that.
const logWarning = console.warn;
console.warn = (message, ...values) => {
  if (!/^registerHeadlessTask .* called multiple times/.test(message)) {
    logWarning(message, ...values);
  }
};

function runHeadlessTask(taskKey, data) {
  lastTaskId += 1;
  return new Promise(resolve => {
    resolversByTaskId.set(lastTaskId, resolve);
    AppRegistry.startHeadlessTask(lastTaskId, taskKey, data);
  });
}

export function createNotifeeEvents() {
  const nativeListeners = [];
  const queuedEvents = [];
  let processState = 'foreground';

  /** For an Android background event, resolves when the headless task has finished. */
  async function emitToJavaScript(event) {
    const isAndroid = Platform.OS === 'android';
    if (processState === 'foreground') {
      DeviceEventEmitter.emit(EVENT_NAME, event);
    } else if (processState === 'background') {
      await (isAndroid
        ? runHeadlessTask(EVENT_NAME, event)
        : DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event));
    } else if (!isAndroid) {
      queuedEvents.push(event);
    }
  }

  return {
    isInForeground: () => processState === 'foreground',
    /** Resolves when the task has finished. While terminated it is lost, like an event. */
    runHeadlessTask: async (taskKey, data) =>
      processState !== 'terminated' && runHeadlessTask(taskKey, data),
    addNativeListener: listener => nativeListeners.push(listener),
    emit(type, detail) {
      const event = { type, detail };
      nativeListeners.forEach(listener => listener(event));
      return emitToJavaScript(event);
    },
    /**
     * `nextState` is 'foreground', 'background' or 'terminated'. While terminated, Android loses the
     * events, as when JavaScript fails to start. iOS sends them a second after the next start.
     */
    setProcessState(nextState) {
      processState = nextState;
      queuedEvents.splice(0).forEach(event => setTimeout(() => emitToJavaScript(event), 1000));
    },
  };
}
