import { seedTypicalWeek } from '../sampleData/typicalWeek';

export const scenario = {
  description: 'A new Xiaomi phone whose Do Not Disturb blocks alarms. See the Settings tab.',
  platform: 'android',
  setUp(adapters) {
    seedTypicalWeek(adapters);
    adapters.alarmReadiness.controls.setCheck('doNotDisturb', false);
    adapters.alarmReadiness.controls.setCheck('xiaomiPermissions', false);
  },
};
