import { Platform } from 'react-native';
import { AlarmSystem } from '../../../modules/alarm-system';
import { toIsoString } from '../../utils/zonedTime';

function convertReminderPayload({ id, title, dueDate, url, notes }) {
  return {
    id,
    title: title || null,
    dueDate: toIsoString(dueDate),
    url: url || null,
    notes: notes || null,
    completed: false,
  };
}

/** @returns {import('../contracts').ReminderSource} */
export function createReminderSource() {
  return {
    isAvailable: Platform.OS === 'ios',
    getPermission: async () => AlarmSystem.getReminderPermission(),
    requestPermission: async () => AlarmSystem.requestReminderPermission(),
    async getReminders() {
      const payloads = await AlarmSystem.getReminders();
      return payloads
        .filter(({ completed, dueDate }) => !completed && Number.isFinite(dueDate))
        .map(convertReminderPayload);
    },
  };
}
