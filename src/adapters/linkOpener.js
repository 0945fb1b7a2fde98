import { Linking } from 'react-native';

export function createLinkOpener() {
  return { openLink: url => Linking.openURL(url) };
}
