import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faRotate } from '@fortawesome/free-solid-svg-icons/faRotate';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeading } from '../../../components/SectionHeading';

export function SyncGuide() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('sync.guide.heading')} />
      <RowGroup>
        <ListRow
          icon={faBell}
          title={t('sync.guide.alertsTitle')}
          subtitle={t('sync.guide.alertsMessage')}
        />
        <ListRow
          icon={faCalendarCheck}
          title={t('sync.guide.followTitle')}
          subtitle={t('sync.guide.followMessage')}
        />
        <ListRow
          icon={faRotate}
          title={t('sync.guide.backgroundTitle')}
          subtitle={t('sync.guide.backgroundMessage')}
        />
      </RowGroup>
    </>
  );
}
