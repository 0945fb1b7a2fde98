import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { noticePosted } from '../../../src/store/notices/slice';
import {
  getSystemAlerts,
  openFullScreenAlert,
  renderRingingAlarms,
} from '../../support/alertSteps';
import { enterText, openDateSheet, openNewAlarm } from '../../support/editorSteps';
import { actOnDevice } from '../../support/renderApp';
import { getButton, pressButton } from '../../support/screenSteps';

function pressNotification(app, title = 'Review') {
  const { trigger } = getSystemAlerts(app).find(alert => alert.trigger.title === title);
  return actOnDevice(() => app.adapters.alarmScheduler.controls.pressBody(trigger.id));
}

async function openEditorWhileRinging() {
  const app = await renderRingingAlarms();
  await openNewAlarm();
  enterText('Title', 'Exam');
  return app;
}

test('the alert closes an open sheet', async () => {
  const app = await openEditorWhileRinging();
  await openDateSheet();

  await pressNotification(app);

  expect(screen.queryByText('Choose a date', { includeHiddenElements: true })).toBeNull();
});

test('the alert dismisses the keyboard', async () => {
  const app = await openEditorWhileRinging();
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressNotification(app);

  expect(dismiss).toHaveBeenCalled();
});

test('the form survives an alert that interrupts the discard dialog', async () => {
  const app = await openEditorWhileRinging();
  await pressButton('Close');

  await pressNotification(app);
  await pressButton('Back to the app');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Exam');
});

test('an open alert moves to the alarm whose notification is tapped', async () => {
  const app = await renderRingingAlarms([{ title: 'First' }, { title: 'Second' }]);
  await pressNotification(app, 'First');

  await pressNotification(app, 'Second');

  expect(getButton(/^Alarm 2 of 2/)).toBeOnTheScreen();
});

test('an earlier toast is hidden when the alert opens', async () => {
  const app = await renderRingingAlarms();
  await actOnDevice(() =>
    app.store.dispatch(noticePosted({ key: 'common.alarmDeleted', tone: 'success' })),
  );
  expect(screen.getByText('Alarm deleted')).toBeOnTheScreen();

  await openFullScreenAlert();

  expect(screen.queryByText('Alarm deleted')).toBeNull();
});
