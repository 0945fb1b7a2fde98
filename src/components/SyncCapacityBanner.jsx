import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';

/** Counts the calendar alerts that have no alarm. Renders nothing when `skippedCount` is 0. */
export function SyncCapacityBanner({ skippedCount, className }) {
  const { t } = useTranslation();
  return skippedCount > 0 ? (
    <Banner
      title={t('sync.capacity.title')}
      message={t('sync.capacity.message', { count: skippedCount })}
      className={className}
    />
  ) : null;
}
