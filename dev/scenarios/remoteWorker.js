import { seedRemoteWorkerMonday } from '../sampleData/remoteWorkerMonday';

export const scenario = {
  description: 'Monday morning with 400 events in two synced calendars, on a 24-hour clock.',
  setUp: adapters => seedRemoteWorkerMonday(adapters),
};
