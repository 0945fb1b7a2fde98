import { faFileCircleExclamation } from '@fortawesome/free-solid-svg-icons/faFileCircleExclamation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { damagedRecordsDiscardRequested } from '../../../store/storage/actions';
import { useRequest } from '../../../store/notices/useRequest';

export function DamagedRecordsNotice({ count }) {
  const { t } = useTranslation();
  const { sendRequest } = useRequest();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardRecords() {
    setIsConfirming(false);
    sendRequest(damagedRecordsDiscardRequested());
  }

  return (
    <>
      <Banner
        icon={faFileCircleExclamation}
        title={t('alarms.notices.damaged', { count })}
        message={t('alarms.notices.damagedMessage')}
        className="mb-3"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        icon={faFileCircleExclamation}
        title={t('alarms.notices.discardTitle', { count })}
        message={t('alarms.notices.discardMessage')}
        confirmLabel={t('alarms.notices.discard')}
        cancelLabel={t('alarms.notices.keep')}
        onConfirm={discardRecords}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
