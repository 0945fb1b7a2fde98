// Android has no system reminders.
import { screen } from '@testing-library/react-native';
import { isEditorOpen } from '../support/editorSteps';
import { renderReminders } from '../support/importSteps';
import { pressButton } from '../support/screenSteps';

test('the Reminders segment explains that Android has none', async () => {
  await renderReminders();

  expect(screen.getByText(/^Android has no system reminders/)).toBeOnTheScreen();
});

test('the explanation offers a new alarm', async () => {
  await renderReminders();
  await pressButton('New alarm');

  expect(isEditorOpen()).toBe(true);
});
