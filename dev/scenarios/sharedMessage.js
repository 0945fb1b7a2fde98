import { APPOINTMENT_MESSAGE } from '../sampleData/messages';
import { seedStorage } from '../sampleData/seedStorage';

export const scenario = {
  description: 'The app is opened by sharing an appointment message to it.',
  setUp(adapters) {
    seedStorage(adapters);
    adapters.sharedText.controls.share(APPOINTMENT_MESSAGE);
  },
};
