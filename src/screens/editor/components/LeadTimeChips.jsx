import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GridChip } from '../../../components/GridChip';

const LEAD_TIME_OFFSETS = [0, -5, -15, -60, -1440];

export function LeadTimeChips({ timings, onToggle }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('editor.leadTime')} className="flex-row flex-wrap gap-2">
      {LEAD_TIME_OFFSETS.map(offset => (
        <GridChip
          key={offset}
          role="radio"
          label={t(`editor.leadTimes.${Math.abs(offset)}`)}
          isSelected={timings.includes(offset)}
          columnCount={3}
          onPress={() => onToggle(offset)}
        />
      ))}
    </View>
  );
}
