import { Linking } from 'react-native';

// If a URL holds a character outside RFC 3986, iOS also encodes its existing escapes a second time.
const NON_URL_CHARACTERS = /[^\w\-.~:/?#[\]@!$&'()*+,;=%]+/g;

/** @returns {import('../contracts').LinkOpener} */
export function createLinkOpener() {
  return { openLink: url => Linking.openURL(url.replace(NON_URL_CHARACTERS, encodeURIComponent)) };
}
