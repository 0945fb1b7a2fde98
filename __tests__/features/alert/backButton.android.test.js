import { DeviceEventEmitter } from 'react-native';
import { openFullScreenAlert, renderRingingAlarms } from '../../support/alertSteps';
import { actOnDevice } from '../../support/renderApp';
import { getButton } from '../../support/screenSteps';

test('Back does not close the in-app alert', async () => {
  await renderRingingAlarms();
  await openFullScreenAlert();

  await actOnDevice(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(getButton('Hold to stop')).toBeOnTheScreen();
});
