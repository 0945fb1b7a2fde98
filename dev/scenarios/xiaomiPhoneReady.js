import { seedTypicalWeek } from '../sampleData/typicalWeek';

export const scenario = {
  description: 'A Xiaomi phone whose permission page has been opened. See the Settings tab.',
  platform: 'android',
  setUp(adapters) {
    seedTypicalWeek(adapters);
    adapters.alarmReadiness.controls.setCheck('xiaomiPermissions', true);
  },
};
