import { screen } from '@testing-library/react-native';
import { getButton } from '../support/alertSteps';
import { isEditorOpen, pressButton } from '../support/editorSteps';
import { renderApp } from '../support/renderApp';

describe('acceptance check 1: empty start', () => {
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
