import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeading } from '../../../components/SectionHeading';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { seriesRestoreRequested } from '../../../store/calendars/actions';
import { selectSkippedSeries } from '../../../store/events/selectors';
import { useRequest } from '../../../store/notices/useRequest';

function SkippedSeriesRow({ id, title }) {
  const { t } = useTranslation();
  const { sendRequest, isPending } = useRequest();
  const isStacked = useHasLargeText();
  const successNotice = { key: 'sync.skipped.restored', values: { title } };
  return (
    <View className={isStacked ? 'pb-3' : 'flex-row items-center gap-3'}>
      <View className={isStacked ? '' : 'flex-1'}>
        <ListRow icon={faBellSlash} tone="neutral" title={title} />
      </View>
      <Button
        label={t('sync.skipped.restore')}
        accessibilityLabel={t('sync.skipped.restoreLabel', { title })}
        variant="secondary"
        size="small"
        isDisabled={isPending}
        onPress={() => sendRequest(seriesRestoreRequested(id), successNotice)}
      />
    </View>
  );
}

export function SkippedSeries() {
  const { t } = useTranslation();
  const series = useSelector(selectSkippedSeries);
  if (series.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('sync.skipped.heading')} />
      <RowGroup>
        {series.map(({ id, title }) => (
          <SkippedSeriesRow key={id} id={id} title={title} />
        ))}
      </RowGroup>
    </>
  );
}
