import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardSegment } from '../../../components/CardSegment';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { extractSourceTitle } from '../../../domain/events/content';
import { ItemAction } from './ItemAction';
import { ItemSummary } from './ItemSummary';

export const ImportRow = memo(function ImportRow({ item, isFirst, isLast, isOverdue }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const isStacked = useHasLargeText();
  const displayTitle = extractSourceTitle(item.title) ?? t('common.untitledEvent');

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View className={`gap-2 px-4 py-3 ${isStacked ? '' : 'flex-row items-center'}`}>
        <ItemSummary
          item={item}
          displayTitle={displayTitle}
          isOverdue={isOverdue}
          isCompact={isCompact}
        />
        <ItemAction item={item} displayTitle={displayTitle} />
      </View>
    </CardSegment>
  );
});
