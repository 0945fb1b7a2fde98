import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeading } from '../../../components/SectionHeading';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { OVERDUE_GROUP } from '../../../domain/import/rows';

export const GroupHeading = memo(function GroupHeading({ group, todayKey }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useTimeFormat();
  const title = group === OVERDUE_GROUP ? t('import.overdue') : formatRelativeDay(group, todayKey);
  return (
    <View className="px-5 pt-1">
      <SectionHeading isFirst title={title} />
    </View>
  );
});
