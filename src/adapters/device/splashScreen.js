import BootSplash from 'react-native-bootsplash';

export function createSplashScreen() {
  return { hide: () => BootSplash.hide() };
}
