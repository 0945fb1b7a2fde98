import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createLeadTime, LEAD_TIME_OFFSETS } from '../../../domain/editor/formTime';
import { GridChip } from './GridChip';

export function LeadTimeChips({ sourceStartAt, selectedOffset, onUpdateTime }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('editor.leadTime')} className="flex-row flex-wrap gap-2">
      {LEAD_TIME_OFFSETS.map(offset => (
        <GridChip
          key={offset}
          role="radio"
          label={t(`editor.leadTimes.${Math.abs(offset)}`)}
          isSelected={offset === selectedOffset}
          columnCount={3}
          onPress={() => onUpdateTime(time => createLeadTime(sourceStartAt, offset, time.timeZone))}
        />
      ))}
    </View>
  );
}
