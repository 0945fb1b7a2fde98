import { seedTypicalWeek } from '../sampleData/typicalWeek';

export const scenario = {
  description: 'A typical week, with two synced calendars and two imported sounds.',
  setUp: seedTypicalWeek,
};
