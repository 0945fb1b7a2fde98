import { screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '../../../src/constants/time';
import { pressSave } from '../../support/editorSteps';
import { buildEventIn, pressAddAlarm, renderImport } from '../../support/importSteps';
import { START_TIME } from '../../support/renderApp';
import { openTab, pressButton } from '../../support/screenSteps';

const events = [buildEventIn(1, 'Flight'), buildEventIn(2, 'Dentist')];

test('Save returns to Import', async () => {
  await renderImport({ events });
  await pressAddAlarm('Flight');
  await pressSave();

  expect(screen.getByRole('tab', { name: 'Import' })).toBeSelected();
});

test('the next import starts with the last lead times, also after a restart', async () => {
  const app = await renderImport({ events });
  await pressAddAlarm('Flight');
  await pressButton('1 hour before', 'checkbox');
  await pressSave();
  await app.restart();
  await openTab('Import');
  await pressAddAlarm('Dentist');
  await pressSave();

  const triggers = app.adapters.alarmScheduler.controls.getPendingTriggers();
  const dentistStart = START_TIME + 2 * DAY_MS;
  expect(triggers.filter(({ title }) => title === 'Dentist').map(({ fireAt }) => fireAt)).toEqual([
    dentistStart - HOUR_MS,
    dentistStart,
  ]);
});
