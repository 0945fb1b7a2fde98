import { createScenarioTimes } from '../sampleData/scenarioTimes';
import { seedRingingAlarms } from '../sampleData/seedAlarms';
import { buildQuarterlyReviewFields } from '../sampleData/typicalWeek';

export const scenario = {
  description: 'Two alarms ring at once, one with a link and one without.',
  platform: 'android',
  async setUp(adapters) {
    const review = buildQuarterlyReviewFields(createScenarioTimes(adapters), 1);
    await seedRingingAlarms(adapters, [
      review,
      { title: 'Take the antibiotics', fireAt: review.fireAt },
    ]);
  },
};
