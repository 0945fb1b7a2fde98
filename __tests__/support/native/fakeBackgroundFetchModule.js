// The native module of react-native-background-fetch.
import { DeviceEventEmitter, NativeModules } from 'react-native';

const STATUS_AVAILABLE = 2;

/** Resets `NativeModules.RNBackgroundFetch`. Call it before anything requires the library. */
export function installFakeBackgroundFetchModule() {
  NativeModules.RNBackgroundFetch = Object.assign(NativeModules.RNBackgroundFetch ?? {}, {
    configure: jest.fn(async () => STATUS_AVAILABLE),
    finish: jest.fn(),
    addListener() {},
    removeListeners() {},
  });
  return {
    module: NativeModules.RNBackgroundFetch,
    emitFetch: event => DeviceEventEmitter.emit('fetch', event),
  };
}
