/** An appointment reminder with two times, a form, a map and an unsubscribe link. */
export const APPOINTMENT_MESSAGE = [
  'Reminder from Mill Lane Dental: your check-up with Dr Okafor is on Tuesday 19 January 2027 at 14:45.',
  'Your hygienist visit follows on Thursday 4 February 2027 at 09:15.',
  'Fill in your health form before you come: https://forms.milllanedental.example/health/48213',
  'How to find us: https://maps.google.com/?q=12+Mill+Lane+Cambridge',
  'Unsubscribe: https://milllanedental.example/unsubscribe?id=48213',
].join('\n');
