import { screen } from '@testing-library/react-native';
import { isEditorOpen } from '../support/editorSteps';
import { renderApp } from '../support/renderApp';
import { getButton, pressButton } from '../support/screenSteps';

describe('empty start', () => {
  beforeEach(() => renderApp());

  test('the list shows the empty state with New alarm and Import', () => {
    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
    expect(getButton('New alarm')).toBeOnTheScreen();
    expect(getButton('Import')).toBeOnTheScreen();
  });

  test('New alarm opens the Editor', async () => {
    await pressButton('New alarm');

    expect(isEditorOpen()).toBe(true);
  });

  test('Import opens the Import tab', async () => {
    await pressButton('Import');

    expect(screen.getByRole('tab', { name: 'Import' })).toBeSelected();
  });
});
