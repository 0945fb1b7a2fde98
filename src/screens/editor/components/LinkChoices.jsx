import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ICON_BY_LINK_KIND } from '../../../constants/iconMaps';
import { isCancellationUrl } from '../../../domain/links/auxiliaryLinks';
import { describeLink } from '../../../domain/links/description';

const COLLAPSED_CHOICE_COUNT = 4;

/** A link is named by its service, or by its address when it cancels or two links share that name. */
function createChoices(urls) {
  const descriptions = urls.map(url => ({ url, ...describeLink(url) }));
  return descriptions.map(({ url, kind, label }) => {
    const isAmbiguous = descriptions.some(other => other.url !== url && other.label === label);
    const needsAddress = isAmbiguous || isCancellationUrl(url);
    return { url, kind, name: needsAddress ? url.replace(/^https?:\/\/(www\.)?/, '') : label };
  });
}

/** Offers `urls`. Renders nothing while the selected link is the only one. */
export function LinkChoices({ urls, selectedUrl, onSelect }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const choices = useMemo(() => createChoices(urls), [urls]);
  if (choices.every(({ url }) => url === selectedUrl)) {
    return null;
  }
  const visibleChoices = isExpanded ? choices : choices.slice(0, COLLAPSED_CHOICE_COUNT);
  const hiddenCount = choices.length - visibleChoices.length;

  return (
    <View
      role="radiogroup"
      aria-label={t('editor.linkChoices')}
      className="flex-row flex-wrap gap-2 pb-3.5"
    >
      {visibleChoices.map(({ url, kind, name }) => (
        <Chip
          key={url}
          role="radio"
          icon={ICON_BY_LINK_KIND[kind]}
          label={name}
          accessibilityLabel={t('editor.linkChoice', { name })}
          isSelected={url === selectedUrl}
          className="max-w-full"
          onPress={() => onSelect(url)}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip
          label={t('editor.moreLinks', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
