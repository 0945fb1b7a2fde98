import { faAlignLeft } from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../../components/RowGroup';
import { TextField } from '../../../components/TextField';
import { SPACING } from '../../../constants/designTokens';
import { LinkChoices } from './LinkChoices';
import { SoundField } from './SoundField';

// Long notes scroll inside their field, so that their error and the caret stay above the keyboard.
const NOTES_STYLE = { maxHeight: SPACING[32] };

export const DetailsCard = memo(function MemoizedDetailsCard({
  link,
  notes,
  soundId,
  links,
  linkError,
  notesError,
  fieldRefs,
  onChangeField,
}) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <View>
        <TextField
          ref={fieldRefs.link}
          icon={faLink}
          label={t('editor.link')}
          placeholder={t('editor.linkPlaceholder')}
          value={link}
          error={linkError}
          onChangeText={text => onChangeField('link', text)}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => fieldRefs.notes.current.focus()}
        />
        <LinkChoices
          links={links}
          selectedUrl={link}
          onSelect={url => onChangeField('link', url)}
        />
      </View>
      <TextField
        multiline
        ref={fieldRefs.notes}
        icon={faAlignLeft}
        label={t('editor.notes')}
        placeholder={t('editor.notesPlaceholder')}
        value={notes}
        error={notesError}
        onChangeText={text => onChangeField('notes', text)}
        style={NOTES_STYLE}
      />
      <SoundField soundId={soundId} onChange={id => onChangeField('soundId', id)} />
    </RowGroup>
  );
});
