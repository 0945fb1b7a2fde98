import { createScenarioTimes } from '../sampleData/scenarioTimes';
import { seedAlarms } from '../sampleData/seedAlarms';
import { buildQuarterlyReviewFields, seedTypicalWeek } from '../sampleData/typicalWeek';

export const scenario = {
  description: 'An alarm rang 25 minutes ago without an answer, and another one is snoozed.',
  setUp(adapters) {
    const times = createScenarioTimes(adapters);
    seedTypicalWeek(adapters);
    seedAlarms(adapters, [
      { ...buildQuarterlyReviewFields(times, 25), state: 'missed' },
      { title: 'Take the antibiotics', fireAt: times.getTimeInMinutes(4), snoozeCount: 1 },
    ]);
  },
};
