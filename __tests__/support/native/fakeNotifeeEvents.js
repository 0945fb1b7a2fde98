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

function runHeadlessTask(event) {
  lastTaskId += 1;
  return new Promise(resolve => {
    resolversByTaskId.set(lastTaskId, resolve);
    AppRegistry.startHeadlessTask(lastTaskId, EVENT_NAME, event);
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
        ? runHeadlessTask(event)
        : DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event));
    } else if (!isAndroid) {
      queuedEvents.push(event);
    }
  }

  return {
    isInForeground: () => processState === 'foreground',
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
