import BootSplash from 'react-native-bootsplash';

/** @returns {import('../contracts').SplashScreen} */
export function createSplashScreen() {
  return { hide: () => BootSplash.hide() };
}
