// The reminder functions of the iOS AlarmSystem module.
import { createFakePermission } from '../../../dev/adapters/fakePermission';
import { createMemoryPersistence } from '../../../dev/adapters/memoryPersistence';

/** Returns `{ module, controls }`, with the controls of the fake reminderSource. */
export function createFakeReminderModule() {
  const persistence = createMemoryPersistence();
  const permission = createFakePermission({ name: 'reminders', platform: 'ios', persistence });
  let payloads = [];
  return {
    module: {
      getReminderPermission: permission.getPermission,
      requestReminderPermission: permission.requestPermission,
      async getReminders() {
        permission.assertGranted();
        return payloads;
      },
    },
    controls: {
      ...permission.controls,
      setReminders(reminders) {
        payloads = reminders.map(({ dueDate, ...fields }) => ({
          completed: false,
          ...fields,
          dueDate: Date.parse(dueDate),
        }));
      },
    },
  };
}
