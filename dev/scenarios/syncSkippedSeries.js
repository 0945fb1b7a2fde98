import { buildSkippedSeries } from '../sampleData/buildSkippedSeries';
import { seedStorage } from '../sampleData/seedStorage';
import { scenario as remoteWorker } from './remoteWorker';

const SKIPPED_TITLES = ['Lunch', 'Focus time', 'Regional all-hands'];

export const scenario = {
  description: 'The 400 events of remoteWorker, with three skipped series.',
  async setUp(adapters) {
    await remoteWorker.setUp(adapters);
    const events = adapters.calendarSource.controls.getEvents();
    const occurrences = SKIPPED_TITLES.map(title => events.find(event => event.title === title));
    seedStorage(adapters, { series: occurrences.map(buildSkippedSeries) });
  },
};
