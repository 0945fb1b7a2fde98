import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { createLeadTime, LEAD_TIME_OFFSETS } from '../../../domain/formTime';

export function LeadTimeChips({ sourceStartAt, selectedOffset, onUpdateTime }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('editor.leadTime')} className="flex-row flex-wrap gap-2">
      {LEAD_TIME_OFFSETS.map(offset => (
        <Chip
          key={offset}
          role="radio"
          label={t(`editor.leadTimes.${Math.abs(offset)}`)}
          isSelected={offset === selectedOffset}
          className="grow"
          onPress={() => onUpdateTime(time => createLeadTime(sourceStartAt, offset, time.timeZone))}
        />
      ))}
    </View>
  );
}
