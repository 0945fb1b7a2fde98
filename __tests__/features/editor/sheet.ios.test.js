import { screen } from '@testing-library/react-native';
import { Modal, Platform, StatusBar } from 'react-native';
import { buildAlarmIn } from '../../support/alertSteps';
import { enterText, isEditorOpen, openAlarm, openNewAlarm } from '../../support/editorSteps';
import { actOnDevice, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Close', 'Discard'],
  ['Delete alarm', 'Delete'],
])('after %s and %s, the sheet waits for the dismissal of the dialog', async (request, answer) => {
  await renderApp({ alarms: [buildAlarmIn(60)] });
  await openAlarm('Review');
  enterText('Title', 'Exam');
  await pressButton(request);
  const dialog = screen.UNSAFE_getAllByType(Modal).find(modal => modal.props.visible);
  jest.spyOn(Modal.prototype, 'componentDidUpdate').mockImplementation(() => {});

  await pressButton(answer);
  expect(isEditorOpen()).toBe(true);

  await actOnDevice(dialog.props.onDismiss);
  expect(isEditorOpen()).toBe(false);
});

test.each([
  ['18.6', 'light-content'],
  ['26.1', 'dark-content'],
])('on iOS %s the status bar above the sheet is %s', async (version, expectedStyle) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  await renderApp();

  await openNewAlarm();

  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle).toBe(expectedStyle);
});
