import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { usePalette } from '../../../hooks/usePalette';
import { describeLink } from '../../../domain/links/description';
import { detectLinks } from '../../../domain/links/detection';
import { ItemLinks } from './ItemLinks';
import { useItemTime } from '../useItemTime';

/** The time, title and links of an item, which a screen reader reads as one summary. */
export function ItemSummary({ item, displayTitle, isOverdue, isCompact }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const time = useItemTime(item, isOverdue);
  const { title, url, location, notes } = item;
  const links = useMemo(
    () => detectLinks({ title, url, location, notes }, { isLimitedToChoices: true }),
    [title, url, location, notes],
  );
  const linkLabel = links.length > 0 && describeLink(links[0].url).label;
  const otherLinksText = links.length > 1 && t('import.otherLinks', { count: links.length - 1 });
  const timeColor = isOverdue ? 'dangerText' : 'text';

  return (
    <View
      accessible
      role="group"
      aria-label={[displayTitle, time.text, linkLabel, otherLinksText].filter(Boolean).join(', ')}
      className="shrink grow flex-row items-center gap-2.5"
    >
      {!isCompact && (
        <View className={isOverdue ? 'min-w-14' : 'min-w-12'}>
          <AppText size="row" weight="bold" color={timeColor}>
            {time.firstLine}
          </AppText>
          {time.secondLine && (
            <AppText size="caption" color="textMuted">
              {time.secondLine}
            </AppText>
          )}
        </View>
      )}
      <View
        className="min-h-10 w-1 self-stretch rounded-full"
        style={{ backgroundColor: item.color ?? palette.primary }}
      />
      <View className="flex-1 gap-0.5">
        {isCompact && (
          <AppText size="label" weight="bold" color={timeColor}>
            {time.text}
          </AppText>
        )}
        <AppText size="row" weight="medium" numberOfLines={2}>
          {displayTitle}
        </AppText>
        {linkLabel && <ItemLinks links={links} label={linkLabel} />}
      </View>
    </View>
  );
}
