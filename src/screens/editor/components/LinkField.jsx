import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/TextField';
import { ICON_BY_LINK_KIND } from '../../../constants/iconMaps';
import { describeLink } from '../../../domain/links/description';
import { normalizeLink } from '../../../domain/links/validation';
import { LinkChoices } from './LinkChoices';

function LinkSummary({ label, host }) {
  return (
    <>
      {/* A long `host` is truncated at its start, to keep its domain visible. */}
      <AppText
        size="row"
        weight="medium"
        numberOfLines={1}
        ellipsizeMode={label === host ? 'head' : 'tail'}
      >
        {label}
      </AppText>
      {label !== host && (
        <AppText size="label" color="textMuted" numberOfLines={1} ellipsizeMode="head">
          {host}
        </AppText>
      )}
    </>
  );
}

/** Shows a valid `link` by its service and host until the field is focused, and offers `choices`. */
export function LinkField({ link, choices, error, onChange, onSubmit, ref }) {
  const { t } = useTranslation();
  const description = useMemo(() => {
    const url = normalizeLink(link);
    return url && describeLink(url);
  }, [link]);

  return (
    <View>
      <TextField
        ref={ref}
        icon={description ? ICON_BY_LINK_KIND[description.kind] : faLink}
        label={t('editor.link')}
        placeholder={t('editor.linkPlaceholder')}
        value={link}
        summary={description && <LinkSummary {...description} />}
        error={error}
        onChangeText={onChange}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
      />
      <LinkChoices urls={choices} selectedUrl={link} onSelect={onChange} />
    </View>
  );
}
