import { Linking } from 'react-native';
import { createLinkOpener } from '../../src/adapters/device/linkOpener';

test.each([
  [
    'https://example.zoom.us/j/1?pwd=a%2Fb.1#success',
    'https://example.zoom.us/j/1?pwd=a%2Fb.1#success',
  ],
  ['https://example.org/café?q=a%20b', 'https://example.org/caf%C3%A9?q=a%20b'],
  ['https://example.org/?context={"id"%3a1}', 'https://example.org/?context=%7B%22id%22%3a1%7D'],
])('%s reaches the system as %s', async (url, expectedUrl) => {
  await createLinkOpener().openLink(url);
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
