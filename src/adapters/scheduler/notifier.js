import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { escapeUTF8 } from 'entities/escape';
import { Platform } from 'react-native';
import { lightPalette } from '../../constants/palette';
import { i18n } from '../../localization/i18n';
import { isAlarmKitAvailable } from './alarmKit/scheduler';

const CHANNEL_ID = 'notices';

/** Android parses the title and the body as HTML. */
async function prepareAndroidNotification({ id, title, body }) {
  await notifee.createChannels([
    {
      id: CHANNEL_ID,
      name: i18n.t('notification.noticeChannelName'),
      importance: AndroidImportance.DEFAULT,
      sound: 'default',
    },
  ]);
  return {
    id,
    title: escapeUTF8(title),
    body: escapeUTF8(body),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: lightPalette.primary,
      style: { type: AndroidStyle.BIGTEXT, text: escapeUTF8(body) },
      pressAction: { id: 'default', launchActivity: 'default' },
    },
  };
}

/** AlarmKit's permission does not cover notifications. A provisional one needs no prompt. */
async function prepareIosNotification({ id, title, body }) {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (isAlarmKitAvailable() && authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    await notifee.requestPermission({ provisional: true, badge: false, carPlay: false });
  }
  return { id, title, body, ios: { sound: 'default' } };
}

/** @returns {import('../contracts').Notifier} */
export function createNotifier() {
  const prepareNotification =
    Platform.OS === 'android' ? prepareAndroidNotification : prepareIosNotification;
  return {
    async showNotice(notice) {
      await notifee.displayNotification(await prepareNotification(notice));
    },
    async scheduleNotice(notice) {
      const schedule = { type: TriggerType.TIMESTAMP, timestamp: notice.fireAt };
      await notifee.createTriggerNotification(await prepareNotification(notice), schedule);
    },
    cancelNotice: id => notifee.cancelTriggerNotification(id),
  };
}
