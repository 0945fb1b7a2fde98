import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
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
import { useHasRoomForIcons } from '../../../hooks/useHasRoomForIcons';
import { useTimeFormat, useTodayKey } from '../../../context/TimeFormatContext';
import { syncRequested } from '../../../store/calendars/actions';
import {
  selectCalendarsWithoutAlerts,
  selectLastSyncAt,
  selectSyncCounts,
  selectSyncError,
  selectSyncStatus,
  selectUnsyncedCalendarCount,
} from '../../../store/calendars/selectors';
import { formatCalendarTitle } from '../calendarFormat';
import { useResumeDateKey } from '../useResumeDateKey';

const APPEARANCE_BY_STATUS = {
  off: { icon: faCalendarDays, tone: 'primary', titleKey: 'sync.status.offTitle' },
  running: { icon: faRotate, tone: 'primary', titleKey: 'sync.status.runningTitle' },
  done: { icon: faCheck, tone: 'solid', titleKey: 'sync.status.doneTitle' },
  noAlerts: { icon: faBellSlash, tone: 'warning', titleKey: 'sync.status.noAlertsTitle' },
  paused: { icon: faPause, tone: 'warning', titleKey: 'sync.status.pausedTitle' },
  partial: { icon: faTriangleExclamation, tone: 'warning', titleKey: 'sync.status.partialTitle' },
  failed: { icon: faTriangleExclamation, tone: 'danger', titleKey: 'sync.status.failedTitle' },
};

/** A successful sync is 'done' only if its calendars can ring. */
function useStatus(calendarsWithoutAlerts) {
  const syncStatus = useSelector(selectSyncStatus);
  const isPaused = useResumeDateKey() !== null;
  if (syncStatus !== 'done') {
    return syncStatus;
  }
  if (calendarsWithoutAlerts.length > 0) {
    return 'noAlerts';
  }
  return isPaused ? 'paused' : 'done';
}

/** Returns the outcome of the latest sync as text, or null while there is none to show. */
function useOutcomeText(status, calendarsWithoutAlerts) {
  const { t } = useTranslation();
  const { formatDateKey } = useTimeFormat();
  const resumeDateKey = useResumeDateKey();
  const error = useSelector(selectSyncError);
  const counts = useSelector(selectSyncCounts);
  if (status === 'failed') {
    return error === 'readFailed' ? t('sync.status.readFailed') : t(`common.errors.${error}`);
  }
  if (status === 'noAlerts') {
    return t('sync.status.noAlertsMessage', { count: calendarsWithoutAlerts.length });
  }
  if (status === 'paused') {
    return t('sync.pause.until', { date: formatDateKey(resumeDateKey) });
  }
  if (status === 'off' || status === 'running') {
    return null;
  }
  const changes = Object.entries(counts).filter(([, count]) => count > 0);
  return (
    changes
      .map(([kind, count]) => t(`sync.result.${kind}`, { count }))
      .join(t('common.separators.list')) || t('sync.result.none')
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

export function SyncStatusCard({ onEditRingFor }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const calendarsWithoutAlerts = useSelector(selectCalendarsWithoutAlerts);
  const status = useStatus(calendarsWithoutAlerts);
  const unsyncedCount = useSelector(selectUnsyncedCalendarCount);
  const outcomeText = useOutcomeText(status, calendarsWithoutAlerts);
  const hasRoomForIcons = useHasRoomForIcons();
  const lastSyncText = useLastSyncText();
  // Only the outcome of a sync that the user requested is announced.
  const [shouldAnnounceOutcome, setShouldAnnounceOutcome] = useState(false);
  useAnnouncement(shouldAnnounceOutcome ? outcomeText : null);

  const { icon, tone, titleKey } = APPEARANCE_BY_STATUS[status];
  const { background, color } = TONES[tone];

  function formatTitle() {
    if (status !== 'noAlerts') {
      return t(titleKey, { count: unsyncedCount });
    }
    const count = calendarsWithoutAlerts.length;
    return count === 1
      ? t('sync.status.noAlertsTitleNamed', {
          title: formatCalendarTitle(calendarsWithoutAlerts[0]),
        })
      : t(titleKey, { count });
  }

  function handleSyncNow() {
    dispatch(syncRequested());
    setShouldAnnounceOutcome(true);
  }

  return (
    <Card className="gap-4">
      <View accessible className={`gap-3.5 ${hasRoomForIcons ? 'flex-row items-center' : ''}`}>
        <View className={`h-12 w-12 items-center justify-center rounded-full ${background}`}>
          <Icon icon={icon} size={20} color={color} />
        </View>
        <View className={hasRoomForIcons ? 'flex-1' : ''}>
          <AppText size="headline" weight="bold">
            {formatTitle()}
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
      <View className="gap-2">
        {status === 'noAlerts' && (
          <Button
            label={t('sync.status.noAlertsAction')}
            size="medium"
            onPress={() => onEditRingFor(calendarsWithoutAlerts[0])}
          />
        )}
        <Button
          label={t(status === 'failed' ? 'common.retry' : 'sync.syncNow')}
          icon={faRotate}
          size="medium"
          variant={status === 'failed' ? 'primary' : 'secondary'}
          isLoading={status === 'running'}
          isDisabled={status === 'off'}
          onPress={handleSyncNow}
        />
      </View>
    </Card>
  );
}
