import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { TextField } from '../../../components/TextField';
import { soundRenameRequested } from '../../../store/soundLibrary/actions';
import { getSoundErrorKey } from '../../../utils/soundFormat';

export function RenameSoundDialog({ sound, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [name, setName] = useState(sound.name);
  const [errorCode, setErrorCode] = useState(null);

  function changeName(text) {
    setName(text);
    setErrorCode(null);
  }

  async function saveName() {
    const { error } = await dispatch(soundRenameRequested({ id: sound.id, name }));
    if (error) {
      setErrorCode(error);
    } else {
      onClose();
    }
  }

  return (
    <ConfirmDialog
      isVisible
      title={t('sounds.rename.title')}
      confirmLabel={t('sounds.rename.save')}
      onConfirm={saveName}
      onCancel={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('sounds.rename.label')}
        placeholder={t('sounds.rename.label')}
        value={name}
        error={errorCode && t(getSoundErrorKey(errorCode))}
        returnKeyType="done"
        submitBehavior="submit"
        className="pt-2"
        onChangeText={changeName}
        onSubmitEditing={saveName}
      />
    </ConfirmDialog>
  );
}
