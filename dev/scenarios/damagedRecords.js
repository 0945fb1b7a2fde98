import { getRecordKey } from '../../src/domain/storage/encoding';
import { seedRemoteWorkerMonday } from '../sampleData/remoteWorkerMonday';

export const scenario = {
  description: 'Two stored alarms are damaged, and a newer version of the app wrote a third.',
  async setUp(adapters) {
    await seedRemoteWorkerMonday(adapters);
    adapters.keyValueStorage.controls.addEntries([
      [getRecordKey('alarm', 'truncated'), '{"schemaVersion":1,"id":"truncated","title":"Boa'],
      [getRecordKey('alarm', 'incomplete'), '{"schemaVersion":1,"id":"incomplete"}'],
      [getRecordKey('alarm', 'newer'), '{"schemaVersion":99,"id":"newer"}'],
    ]);
  },
};
