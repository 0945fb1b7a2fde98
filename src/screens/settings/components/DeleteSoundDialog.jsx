import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { DEFAULT_SOUND_ID } from '../../../constants/systemSounds';
import { selectDefaultSoundId } from '../../../store/settings/selectors';
import { soundDeleteRequested } from '../../../store/soundLibrary/actions';
import { selectSoundAlarmCount } from '../../../store/sounds/selectors';
import { useRequest } from '../../../store/notices/useRequest';

export function DeleteSoundDialog({ sound, onClose }) {
  const { t } = useTranslation();
  const { sendRequest } = useRequest();
  const alarmCount = useSelector(state => selectSoundAlarmCount(state, sound.id));
  const isDefault = useSelector(selectDefaultSoundId) === sound.id;
  const sentences = [
    t('sounds.delete.alarmCount', { count: alarmCount }),
    isDefault &&
      t('sounds.delete.defaultResets', { name: t(`sounds.tones.${DEFAULT_SOUND_ID}.name`) }),
  ];

  function deleteSound() {
    onClose();
    sendRequest(soundDeleteRequested(sound.id), { key: 'sounds.delete.done' });
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      icon={faTrash}
      title={t('sounds.delete.title', { name: sound.name })}
      message={sentences.filter(Boolean).join(t('common.separators.sentences'))}
      confirmLabel={t('common.delete')}
      onConfirm={deleteSound}
      onCancel={onClose}
    />
  );
}
