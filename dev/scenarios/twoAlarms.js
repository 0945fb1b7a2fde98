import { seedRemoteWorkerMonday } from '../sampleData/remoteWorkerMonday';
import { seedRingingAlarms } from '../sampleData/seedAlarms';
import { buildQuarterlyReviewFields } from '../sampleData/typicalWeek';

export const scenario = {
  description: 'Two alarms ring at once, one with a link and one without.',
  platform: 'android',
  async setUp(adapters) {
    const { times } = await seedRemoteWorkerMonday(adapters);
    const review = buildQuarterlyReviewFields(times, 1);
    await seedRingingAlarms(adapters, [
      review,
      { title: 'Take the antibiotics', fireAt: review.fireAt },
    ]);
  },
};
