import { seedRemoteWorkerMonday } from '../sampleData/remoteWorkerMonday';

export const scenario = {
  description: 'Three system settings keep alarms from ringing properly. See the Settings tab.',
  platform: 'android',
  async setUp(adapters) {
    await seedRemoteWorkerMonday(adapters);
    for (const checkId of ['fullScreen', 'alarmVolume', 'hibernation']) {
      adapters.alarmReadiness.controls.setCheck(checkId, false);
    }
  },
};
