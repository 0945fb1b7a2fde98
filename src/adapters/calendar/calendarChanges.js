import { Platform } from 'react-native';
import { AlarmSystem } from '../../../modules/alarm-system';

/** @returns {import('../contracts').CalendarChanges} */
export function createCalendarChanges() {
  if (Platform.OS === 'android') {
    return { subscribe: () => () => {} };
  }
  return {
    subscribe(handler) {
      const subscription = AlarmSystem.addListener('onCalendarChanged', () => handler());
      return () => subscription.remove();
    },
  };
}
