import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { getFireTime } from '../../../domain/alarms/record';
import { missedAlarmsDismissRequested } from '../../../store/alarms/actions';
import { useRequest } from '../../../store/notices/useRequest';
import { AlertingHeadline } from './AlertingHeadline';

/** Stands for `count` missed alarms, of which `alarm` is the latest. */
export function MissedGroupCard({ count, alarm, isExpanded, todayKey, onToggle }) {
  const { t } = useTranslation();
  const { sendRequest, isPending } = useRequest();
  const time = useTimeFormat().formatDayAndTime(getFireTime(alarm), todayKey);
  return (
    <View className="mb-4 gap-3 rounded-card bg-danger-tint p-4">
      <AlertingHeadline icon={faBellSlash} title={t('alarms.missed.title', { count })} color="text">
        <AppText size="label" color="dangerText" numberOfLines={2}>
          {t('alarms.missed.latest', { title: alarm.title, time })}
        </AppText>
      </AlertingHeadline>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t(isExpanded ? 'alarms.missed.hide' : 'alarms.missed.show')}
          aria-expanded={isExpanded}
          variant="onDangerTint"
          size="compact"
          className="grow"
          onPress={onToggle}
        />
        <Button
          label={t('alarms.missed.dismissAll')}
          variant="danger"
          size="compact"
          className="grow"
          isLoading={isPending}
          onPress={() => sendRequest(missedAlarmsDismissRequested())}
        />
      </View>
    </View>
  );
}
