import { createFakePermission } from './fakePermission';

const REMINDERS_KEY = 'reminderSource.reminders';

/** @returns {import('../../src/adapters/contracts').ReminderSource} */
export function createFakeReminderSource({ platform, persistence }) {
  const permission = createFakePermission({ name: 'reminderSource', platform, persistence });

  return {
    isAvailable: platform !== 'android',
    getPermission: permission.getPermission,
    requestPermission: permission.requestPermission,
    async getReminders() {
      permission.assertGranted();
      return persistence
        .read(REMINDERS_KEY, [])
        .map(reminder => ({ title: null, url: null, notes: null, completed: false, ...reminder }))
        .filter(({ completed, dueDate }) => !completed && !Number.isNaN(Date.parse(dueDate)));
    },
    controls: {
      ...permission.controls,
      setReminders: reminders => persistence.write(REMINDERS_KEY, reminders),
    },
  };
}
