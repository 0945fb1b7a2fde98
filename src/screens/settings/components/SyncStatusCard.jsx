import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faRotate } from '@fortawesome/free-solid-svg-icons/faRotate';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { TONES } from '../../../components/tones';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTimeFormat, useTodayKey } from '../../../context/TimeFormatContext';
import { syncRequested } from '../../../store/calendars/actions';
import {
  selectLastSyncAt,
  selectSyncCounts,
  selectSyncError,
  selectSyncStatus,
  selectUnsyncedCalendarCount,
} from '../../../store/calendars/selectors';

const APPEARANCE_BY_STATUS = {
  off: { icon: faCalendarDays, tone: 'primary', titleKey: 'sync.status.offTitle' },
  running: { icon: faRotate, tone: 'primary', titleKey: 'sync.status.runningTitle' },
  done: { icon: faCheck, tone: 'solid', titleKey: 'sync.status.doneTitle' },
  partial: { icon: faTriangleExclamation, tone: 'warning', titleKey: 'sync.status.partialTitle' },
  failed: { icon: faTriangleExclamation, tone: 'danger', titleKey: 'sync.status.failedTitle' },
};

/** Returns the outcome of the latest sync as text, or null while there is none to show. */
function useOutcomeText(status) {
  const { t } = useTranslation();
  const error = useSelector(selectSyncError);
  const counts = useSelector(selectSyncCounts);
  if (status === 'failed') {
    return error === 'readFailed' ? t('sync.status.readFailed') : t(`common.errors.${error}`);
  }
  if (status === 'off' || status === 'running') {
    return null;
  }
  const changes = Object.entries(counts).filter(([, count]) => count > 0);
  return (
    changes.map(([kind, count]) => t(`sync.result.${kind}`, { count })).join(', ') ||
    t('sync.result.none')
  );
}

function useLastSyncText() {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormat();
  const todayKey = useTodayKey();
  const lastSyncAt = useSelector(selectLastSyncAt);
  return lastSyncAt
    ? t('sync.status.lastSynced', { time: formatDayAndTime(Date.parse(lastSyncAt), todayKey) })
    : t('sync.status.neverSynced');
}

export function SyncStatusCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(selectSyncStatus);
  const unsyncedCount = useSelector(selectUnsyncedCalendarCount);
  const outcomeText = useOutcomeText(status);
  const lastSyncText = useLastSyncText();
  // Only the outcome of a sync that the user requested is announced.
  const [shouldAnnounceOutcome, setShouldAnnounceOutcome] = useState(false);
  useAnnouncement(shouldAnnounceOutcome ? outcomeText : null);

  const { icon, tone, titleKey } = APPEARANCE_BY_STATUS[status];
  const { background, color } = TONES[tone];

  function handleSyncNow() {
    dispatch(syncRequested());
    setShouldAnnounceOutcome(true);
  }

  return (
    <Card className="gap-4">
      <View accessible className="flex-row items-center gap-3.5">
        <View className={`h-12 w-12 items-center justify-center rounded-full ${background}`}>
          <Icon icon={icon} size={20} color={color} />
        </View>
        <View className="flex-1">
          <AppText size="headline" weight="bold">
            {t(titleKey, { count: unsyncedCount })}
          </AppText>
          {status !== 'off' && (
            <AppText size="label" weight="medium" color={status === 'done' ? 'primary' : color}>
              {outcomeText ?? t('sync.status.runningMessage')}
            </AppText>
          )}
          <AppText size="label" color="textMuted">
            {status === 'off' ? t('sync.status.offMessage') : lastSyncText}
          </AppText>
        </View>
      </View>
      <Button
        label={t('sync.syncNow')}
        icon={faRotate}
        size="medium"
        variant={status === 'failed' ? 'primary' : 'secondary'}
        isLoading={status === 'running'}
        isDisabled={status === 'off'}
        onPress={handleSyncNow}
      />
    </Card>
  );
}
