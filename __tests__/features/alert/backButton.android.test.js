import { DeviceEventEmitter } from 'react-native';
import { getButton, openFullScreenAlert, renderRingingAlarms } from '../../support/alertSteps';
import { actOnDevice } from '../../support/renderApp';

test('Back does not close the in-app alert', async () => {
  await renderRingingAlarms();
  await openFullScreenAlert();

  await actOnDevice(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(getButton('Hold to stop')).toBeOnTheScreen();
});
