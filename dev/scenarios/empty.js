import { seedStorage } from '../sampleData/seedStorage';

export const scenario = {
  description: 'A fresh install with alarms allowed and first run done.',
  setUp: seedStorage,
};
