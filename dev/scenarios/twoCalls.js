import { INVITATIONS } from '../sampleData/invitations';
import { createScenarioTimes } from '../sampleData/scenarioTimes';
import { seedRingingAlarms } from '../sampleData/seedAlarms';
import { buildQuarterlyReviewFields } from '../sampleData/typicalWeek';

export const scenario = {
  description: 'An alarm rings for an invitation that holds a Zoom call and a Teams call.',
  platform: 'android',
  async setUp(adapters) {
    const joinText = `${INVITATIONS.zoom.block}\n\n${INVITATIONS.teams.block}`;
    await seedRingingAlarms(adapters, [
      buildQuarterlyReviewFields(createScenarioTimes(adapters), 1, joinText),
    ]);
  },
};
