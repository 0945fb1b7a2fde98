import { seedBusyCalendar } from '../sampleData/busyCalendar';
import { seedStorage } from '../sampleData/seedStorage';

export const scenario = {
  description: '5,000 events to import.',
  setUp(adapters) {
    seedStorage(adapters);
    seedBusyCalendar(adapters, 5000);
  },
};
