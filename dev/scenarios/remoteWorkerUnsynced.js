import { seedRemoteWorkerCalendar } from '../sampleData/remoteWorkerCalendar';
import { advanceToMondayMorning } from '../sampleData/scenarioTimes';
import { seedStorage } from '../sampleData/seedStorage';

export const scenario = {
  description: 'A new user with the 400 events of remoteWorker, on a 12-hour clock.',
  async setUp(adapters) {
    await advanceToMondayMorning(adapters);
    seedRemoteWorkerCalendar(adapters, { workOffsets: [] });
    seedStorage(adapters);
  },
};
