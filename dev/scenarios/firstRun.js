export const scenario = {
  description: 'The first launch, before any permission prompt.',
  setUp({ alarmScheduler }) {
    alarmScheduler.controls.setPermission('undetermined');
  },
};
