import { seedTypicalWeek } from '../sampleData/typicalWeek';

export const scenario = {
  description: 'Three system settings keep alarms from ringing properly. See the Settings tab.',
  platform: 'android',
  setUp(adapters) {
    seedTypicalWeek(adapters);
    for (const checkId of ['fullScreen', 'alarmVolume', 'hibernation']) {
      adapters.alarmReadiness.controls.setCheck(checkId, false);
    }
  },
};
