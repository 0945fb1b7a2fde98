import { AppState, Linking } from 'react-native';

/** @returns {import('../contracts').AppLifecycle} */
export function createAppLifecycle() {
  return {
    isActive: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
    openAppSettings: () => Linking.openSettings(),
  };
}
