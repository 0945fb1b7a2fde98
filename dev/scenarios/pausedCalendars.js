import { seedRemoteWorkerMonday } from '../sampleData/remoteWorkerMonday';
import { seedStorage } from '../sampleData/seedStorage';

export const scenario = {
  description: "The remote worker's calendar alarms are paused for a week.",
  async setUp(adapters) {
    const { times } = await seedRemoteWorkerMonday(adapters);
    seedStorage(adapters, { settings: { pausedUntil: times.getDateInDays(7) } });
  },
};
