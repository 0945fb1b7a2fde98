import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { extractSourceTitle } from '../../../domain/events/content';
import { ItemAction } from './ItemAction';
import { ItemSummary } from './ItemSummary';

/**
 * One row of a day's card. Rows mount separately in the virtualized list. To keep the shadow
 * continuous, each row draws a Card that extends into the adjacent rows and clips the overflow.
 */
export const ImportRow = memo(function ImportRow({ item, isFirst, isLast, isOverdue }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const isStacked = useHasLargeText();
  const displayTitle = extractSourceTitle(item.title) ?? t('common.untitledEvent');

  return (
    <View className={`overflow-hidden px-9 ${isFirst ? 'pt-1' : ''} ${isLast ? 'pb-4' : ''}`}>
      <Card
        className={`absolute left-5 right-5 ${isFirst ? 'top-0.5' : '-top-10'} ${isLast ? 'bottom-3.5' : '-bottom-10'}`}
      />
      {!isFirst && <Divider />}
      <View className={`gap-2 py-3 ${isStacked ? '' : 'flex-row items-center'}`}>
        <ItemSummary
          item={item}
          displayTitle={displayTitle}
          isOverdue={isOverdue}
          isCompact={isCompact}
        />
        <ItemAction item={item} displayTitle={displayTitle} />
      </View>
    </View>
  );
});
