import { faAlignLeft } from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/RowGroup';
import { TextField } from '../../../components/TextField';
import { LinkField } from './LinkField';
import { SoundField } from './SoundField';

export const DetailsCard = memo(function MemoizedDetailsCard({
  link,
  notes,
  soundId,
  linkChoices,
  linkError,
  notesError,
  fieldRefs,
  onChangeFields,
}) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <LinkField
        ref={fieldRefs.link}
        link={link}
        choices={linkChoices}
        error={linkError}
        onChange={text => onChangeFields({ link: text })}
        onSubmit={() => fieldRefs.notes.current.focus()}
      />
      <TextField
        multiline
        ref={fieldRefs.notes}
        icon={faAlignLeft}
        label={t('editor.notes')}
        placeholder={t('editor.notesPlaceholder')}
        value={notes}
        error={notesError}
        onChangeText={text => onChangeFields({ notes: text })}
      />
      <SoundField soundId={soundId} onChange={id => onChangeFields({ soundId: id })} />
    </RowGroup>
  );
});
