import { seedRemoteWorkerCalendar } from '../sampleData/remoteWorkerCalendar';
import { scenario as remoteWorker } from './remoteWorker';

export const scenario = {
  description: 'The 400 events of remoteWorker, with no alerts in the Work calendar.',
  async setUp(adapters) {
    await remoteWorker.setUp(adapters);
    seedRemoteWorkerCalendar(adapters, { workOffsets: [] });
  },
};
