import { seedRemoteWorkerMonday } from '../sampleData/remoteWorkerMonday';
import { seedAlarms } from '../sampleData/seedAlarms';
import { buildQuarterlyReviewFields } from '../sampleData/typicalWeek';

export const scenario = {
  description: 'An alarm rang 25 minutes ago without an answer, and another one is snoozed.',
  async setUp(adapters) {
    const { times } = await seedRemoteWorkerMonday(adapters);
    seedAlarms(adapters, [
      { ...buildQuarterlyReviewFields(times, 25), state: 'missed' },
      { title: 'Take the antibiotics', fireAt: times.getTimeInMinutes(4), snoozeCount: 1 },
    ]);
  },
};
