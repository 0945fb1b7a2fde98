import { createAlarmKitDevice } from './createAlarmKitDevice';
import { createNotifier } from '../../src/adapters/scheduler/notifier';

test('with AlarmKit the first notice requests the permission that needs no prompt', async () => {
  const { notifee } = createAlarmKitDevice();
  await createNotifier().showNotice({ id: 'runOut', title: 'Title', body: 'Body' });
  expect(notifee.nativeModule.requestPermission).toHaveBeenCalledWith(
    expect.objectContaining({ provisional: true }),
  );
});
