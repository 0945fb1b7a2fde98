import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faExclamation } from '@fortawesome/free-solid-svg-icons/faExclamation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { TEST_ALARM_DELAY_MS } from '../../../constants/limits';
import { SECOND_MS } from '../../../constants/time';
import { useHasRoomForIcons } from '../../../hooks/useHasRoomForIcons';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { testAlarmRequested } from '../../../store/alarms/actions';
import { selectCapabilities, selectIsAlarmPermitted } from '../../../store/device/selectors';
import { useRequest } from '../../../store/notices/useRequest';
import { useProblems } from '../../../store/readiness/hooks';
import { selectIsReadinessKnown } from '../../../store/readiness/selectors';
import { selectIsStorageReady } from '../../../store/storage/selectors';

const TEST_ALARM_NOTICE = {
  key: 'settings.readiness.testAlarmScheduled',
  values: { count: TEST_ALARM_DELAY_MS / SECOND_MS },
};

function TestAlarmButton(buttonProps) {
  const { t } = useTranslation();
  const { sendRequest, isPending } = useRequest();
  return (
    <Button
      label={t('settings.readiness.testAlarm')}
      isDisabled={isPending}
      onPress={() => sendRequest(testAlarmRequested(), TEST_ALARM_NOTICE)}
      {...buttonProps}
    />
  );
}

function ReadyCard() {
  const { t } = useTranslation();
  const { ringsInSilentMode } = useSelector(selectCapabilities);
  const isCompact = useIsCompactLayout();
  return (
    <View className="gap-3 rounded-card bg-primary-tint p-4">
      <View className="flex-row items-center gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-full bg-primary">
          <Icon icon={faCheck} size={20} color="onPrimary" />
        </View>
        <View accessible className="flex-1">
          <AppText weight="bold">{t('settings.readiness.ready')}</AppText>
          <AppText size="label" color="textSecondary">
            {ringsInSilentMode
              ? t('settings.readiness.evenInSilentMode')
              : t('settings.readiness.ringerRequired')}
          </AppText>
        </View>
        {!isCompact && <TestAlarmButton size="small" />}
      </View>
      {isCompact && <TestAlarmButton size="medium" />}
    </View>
  );
}

function ProblemCard({ problem: { icon, tone, title, message, actionLabel, fix } }) {
  const hasRoomForIcons = useHasRoomForIcons();
  return (
    <View className="flex-row gap-3 rounded-field bg-card p-3.5">
      {hasRoomForIcons && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <AppText weight="bold">{title}</AppText>
        <AppText size="label" color="textSecondary">
          {message}
        </AppText>
        <Button label={actionLabel} size="small" className="mt-3 self-start" onPress={fix} />
      </View>
    </View>
  );
}

export function ReadinessCard() {
  const { t } = useTranslation();
  const problems = useProblems();
  const isKnown = useSelector(selectIsReadinessKnown);
  const canTest = useSelector(
    state => selectIsAlarmPermitted(state) && selectIsStorageReady(state),
  );
  if (problems.length === 0) {
    return isKnown ? <ReadyCard /> : null;
  }
  return (
    <View className="gap-1.5 rounded-card bg-warning-tint p-1.5">
      <View className="flex-row items-center gap-2.5 p-2.5">
        <View className="h-7 w-7 items-center justify-center rounded-full bg-warning-text">
          <Icon icon={faExclamation} size={14} color="warningTint" />
        </View>
        <AppText role="heading" weight="bold" color="warningText" className="flex-1">
          {t('settings.readiness.problemCount', { count: problems.length })}
        </AppText>
      </View>
      {problems.map(problem => (
        <ProblemCard key={problem.id} problem={problem} />
      ))}
      {canTest && <TestAlarmButton variant="plain" size="medium" />}
    </View>
  );
}
