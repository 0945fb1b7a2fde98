import { createScenarioTimes } from '../sampleData/scenarioTimes';
import { seedAlarms } from '../sampleData/seedAlarms';

export const scenario = {
  description: 'Every permission is denied, and one alarm did not ring.',
  setUp(adapters) {
    const { getTimeInDays, getTimeInMinutes } = createScenarioTimes(adapters);
    adapters.alarmScheduler.controls.setPermission('denied');
    adapters.calendarSource.controls.setPermission('blocked');
    adapters.reminderSource.controls.setPermission('blocked');
    seedAlarms(adapters, [
      { title: 'Online check-in', fireAt: getTimeInMinutes(-40) },
      { title: 'Leave for the airport', fireAt: getTimeInDays(1, 6, 10) },
    ]);
  },
};
