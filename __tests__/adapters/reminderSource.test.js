import { Platform } from 'react-native';
import { createFakeReminderSource } from '../../dev/adapters/fakeReminderSource';
import { createMemoryPersistence } from '../../dev/adapters/memoryPersistence';
import { AlarmSystem } from '../../modules/alarm-system';
import { createReminderSource } from '../../src/adapters/calendar/reminderSource';
import { createFakeReminderModule } from '../support/native/fakeReminderModule';

jest.mock('../../modules/alarm-system', () => ({ AlarmSystem: {} }));

const REMINDER = { id: 'A1', title: 'Call the clinic', dueDate: '2027-01-11T10:00:00.000Z' };

function createNativeSource() {
  const { module, controls } = createFakeReminderModule();
  Object.assign(AlarmSystem, module);
  return { ...createReminderSource(), controls };
}

const createFakeSource = () =>
  createFakeReminderSource({ platform: Platform.OS, persistence: createMemoryPersistence() });

describe.each([
  ['real', createNativeSource],
  ['fake', createFakeSource],
])('the %s reminderSource', (name, createSource) => {
  async function readReminders(reminders) {
    const source = createSource();
    source.controls.setReminders(reminders);
    await source.requestPermission();
    return source.getReminders();
  }

  test('is available only on iOS', () => {
    expect(createSource().isAvailable).toBe(Platform.OS === 'ios');
  });

  if (Platform.OS === 'ios') {
    test('is blocked after one refusal', async () => {
      const source = createSource();
      source.controls.setPromptAnswer('denied');
      await source.requestPermission();
      expect(await source.getPermission()).toBe('blocked');
    });

    test('rejects a read without access', async () => {
      await expect(createSource().getReminders()).rejects.toThrow('permission');
    });

    test('returns an ISO due date, and null for an absent field', async () => {
      const reminder = { ...REMINDER, url: 'https://example.org/clinic' };
      expect(await readReminders([reminder])).toEqual([
        { ...reminder, notes: null, completed: false },
      ]);
    });

    test.each([
      ['is completed', { completed: true }],
      ['has no due time', { dueDate: null }],
    ])('omits only the reminder that %s', async (description, fields) => {
      const reminders = await readReminders([{ ...REMINDER, id: 'A2', ...fields }, REMINDER]);
      expect(reminders).toMatchObject([{ id: 'A1' }]);
    });
  }
});
