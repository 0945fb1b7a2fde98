import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';

/** Says that the capacity left calendar alerts out. Renders nothing when `setUntil` is null. */
export function SyncCapacityBanner({ setUntil, className }) {
  const { t } = useTranslation();
  return setUntil ? (
    <Banner
      title={t('sync.capacity.title')}
      message={t('sync.capacity.message')}
      className={className}
    />
  ) : null;
}
