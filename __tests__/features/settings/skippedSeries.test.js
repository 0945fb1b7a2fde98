import { screen } from '@testing-library/react-native';
import { buildSkippedSeries } from '../../../dev/sampleData/buildSkippedSeries';
import { DAY_MS } from '../../../src/constants/time';
import { createOccurrenceId } from '../../../src/domain/events/identity';
import { toIsoString } from '../../../src/utils/zonedTime';
import { buildEvent, EVENT_START, renderSyncScreen } from '../../support/calendarSyncSteps';
import { getButton, pressButton } from '../../support/screenSteps';

const STARTS = [EVENT_START, EVENT_START + DAY_MS];
const events = STARTS.map(start =>
  buildEvent({ id: createOccurrenceId('lunch', toIsoString(start)), title: 'Lunch', start }),
);

const renderSkippedLunch = () =>
  renderSyncScreen({ events, series: [buildSkippedSeries(events[0])] });

test('Restore makes every occurrence ring again', async () => {
  const app = await renderSkippedLunch();
  expect(app.getTriggerTimes()).toEqual([]);

  await pressButton('Restore Lunch');

  expect(app.getTriggerTimes()).toEqual(STARTS);
  expect(screen.queryByRole('heading', { name: 'Skipped series' })).toBeNull();
});

test('Ring for does not count a skipped series', async () => {
  await renderSkippedLunch();
  await pressButton(/^Ring for/);
  expect(screen.getByText('Nothing will ring this week')).toBeOnTheScreen();
});

test('a failed removal is shown and the series stays listed', async () => {
  const { adapters } = await renderSkippedLunch();
  jest.spyOn(adapters.keyValueStorage, 'removeItem').mockRejectedValue(new Error('EIO'));
  await pressButton('Restore Lunch');
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(getButton('Restore Lunch')).toBeEnabled();
});
