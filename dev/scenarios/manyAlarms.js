import { MAX_SCHEDULED_ALARMS } from '../../src/constants/limits';
import { buildAlarmHistory } from '../sampleData/alarmHistory';
import { seedStorage } from '../sampleData/seedStorage';

export const scenario = {
  description: 'The limit of 200 scheduled alarms, and 300 past ones.',
  setUp(adapters) {
    const alarms = buildAlarmHistory({
      now: adapters.clock.getTime(),
      timeZone: adapters.deviceLocale.read().timeZone,
      scheduledCount: MAX_SCHEDULED_ALARMS,
      pastCount: 300,
    });
    seedStorage(adapters, { alarms });
  },
};
