import { seedTypicalWeek } from '../sampleData/typicalWeek';

export const scenario = {
  description: 'Storage cannot be read. Set Storage to Working, then retry.',
  setUp(adapters) {
    seedTypicalWeek(adapters);
    adapters.keyValueStorage.controls.setFailure('read');
  },
};
