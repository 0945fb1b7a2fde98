import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { pauseChangeRequested } from '../../../store/calendars/actions';
import { selectPausedEventCount, selectPausedUntil } from '../../../store/calendars/selectors';
import { useRequest } from '../../../store/notices/useRequest';

export function PausedAlarmsRow() {
  const { t } = useTranslation();
  const { sendRequest, isPending } = useRequest();
  const { formatDateKey } = useTimeFormat();
  const isCompact = useIsCompactLayout();
  const layoutClass = useHasLargeText() ? '' : 'flex-row items-center';
  const count = useSelector(selectPausedEventCount);
  const date = formatDateKey(useSelector(selectPausedUntil));
  return (
    <Card isFlush className={`mb-4 gap-3 px-4 py-3 ${layoutClass}`}>
      {!isCompact && <IconTile icon={faPause} />}
      <View className="shrink grow gap-0.5">
        <AppText size="row" weight="medium">
          {t('alarms.pause.title')}
        </AppText>
        <AppText size="caption" color="textMuted">
          {t(count > 0 ? 'alarms.pause.skipped' : 'alarms.pause.until', { count, date })}
        </AppText>
      </View>
      <Button
        label={t('alarms.pause.resume')}
        accessibilityLabel={t('alarms.pause.resumeLabel')}
        variant="secondary"
        size="small"
        isDisabled={isPending}
        onPress={() => sendRequest(pauseChangeRequested(null))}
      />
    </Card>
  );
}
