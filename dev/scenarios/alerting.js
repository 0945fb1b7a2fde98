import { createScenarioTimes } from '../sampleData/scenarioTimes';
import { seedRingingAlarms } from '../sampleData/seedAlarms';
import { buildQuarterlyReviewFields, seedTypicalWeek } from '../sampleData/typicalWeek';

export const scenario = {
  description: 'An alarm has rung for 5 minutes. Lock the phone for the full-screen alert.',
  platform: 'android',
  async setUp(adapters) {
    seedTypicalWeek(adapters);
    await seedRingingAlarms(adapters, [
      buildQuarterlyReviewFields(createScenarioTimes(adapters), 5),
    ]);
  },
};
