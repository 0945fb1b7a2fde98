import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { isSynced } from '../domain/alarms/record';
import { ConfirmDialog } from './ConfirmDialog';

export function DeleteAlarmDialog({ alarm, ...dialogProps }) {
  const { t } = useTranslation();
  const { title } = alarm;
  return (
    <ConfirmDialog
      isDestructive
      icon={faTrash}
      title={t('common.deletion.title')}
      message={
        isSynced(alarm)
          ? t('common.deletion.syncedMessage', { title })
          : t('common.deletion.message', { title })
      }
      confirmLabel={t('common.delete')}
      {...dialogProps}
    />
  );
}
