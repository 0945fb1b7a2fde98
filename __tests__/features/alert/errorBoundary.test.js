import { screen } from '@testing-library/react-native';
import { describeLink } from '../../../src/domain/links/description';
import { isSounding, renderRingingAlarms } from '../../support/alertSteps';
import { launchAlertApp, launchApp } from '../../support/renderApp';
import { getButton, pressButton } from '../../support/screenSteps';

jest.mock('../../../src/domain/links/description');

const restoreRendering = () =>
  describeLink.mockImplementation(
    jest.requireActual('../../../src/domain/links/description').describeLink,
  );

async function launchWithRenderError(launch) {
  restoreRendering();
  const { adapters, kill } = await renderRingingAlarms();
  kill();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  describeLink.mockImplementation(() => {
    throw new Error('Render failure');
  });
  return launch(adapters);
}

test.each([
  ['the app', launchApp],
  ['the lock-screen alert', launchAlertApp],
])('after a render error in %s, Stop still ends the sound', async (_, launch) => {
  const app = await launchWithRenderError(launch);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Stop');

  expect(isSounding(app)).toBe(false);
});

test('a render error is logged', async () => {
  const { adapters } = await launchWithRenderError(launchAlertApp);

  expect((await adapters.logger.readLogs()).events).toContainEqual(
    expect.stringContaining('renderFailed | error: type=Error "Render failure"'),
  );
});

test('Try again renders the app', async () => {
  await launchWithRenderError(launchApp);
  restoreRendering();

  await pressButton('Try again');

  expect(getButton('Stop Review')).toBeOnTheScreen();
});
