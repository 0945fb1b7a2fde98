import { screen } from '@testing-library/react-native';
import { createAlarmInEditor } from '../support/editorSteps';
import { readStoredRecords, renderApp } from '../support/renderApp';

test('a past time and an invalid link show both errors and save nothing', async () => {
  const { adapters } = await renderApp();

  await createAlarmInEditor({ title: 'Exam', hour: 9, minute: 0, link: 'foo bar' });

  expect(screen.getByRole('alert', { name: 'Choose a time in the future' })).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: 'Enter a valid link' })).toBeOnTheScreen();
  expect(readStoredRecords(adapters).alarms).toEqual([]);
  expect(adapters.alarmScheduler.controls.getPendingTriggers()).toEqual([]);
});
