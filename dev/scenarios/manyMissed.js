import { buildAlarmHistory } from '../sampleData/alarmHistory';
import { seedRemoteWorkerMonday } from '../sampleData/remoteWorkerMonday';
import { seedStorage } from '../sampleData/seedStorage';

export const scenario = {
  description: 'The remote worker has left 140 alarms unanswered.',
  async setUp(adapters) {
    const { times } = await seedRemoteWorkerMonday(adapters);
    const now = Date.parse(times.getTimeInMinutes(35));
    const history = buildAlarmHistory({ ...times, now, scheduledCount: 0, pastCount: 140 });
    seedStorage(adapters, { alarms: history.map(alarm => ({ ...alarm, state: 'missed' })) });
  },
};
