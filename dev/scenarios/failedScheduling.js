import { seedRemoteWorkerMonday } from '../sampleData/remoteWorkerMonday';

export const scenario = {
  description: 'The system refuses every alarm, until the page is reloaded.',
  async setUp(adapters) {
    await seedRemoteWorkerMonday(adapters);
    adapters.alarmScheduler.registerTrigger = () =>
      Promise.reject(new Error('registerTrigger refused'));
  },
};
