import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeading } from '../../../components/SectionHeading';
import { AlarmRow } from './AlarmRow';
import { DayHeading, PastHeading } from './ListHeadings';

/** Renders one item of `buildListItems`. */
export function AlarmListItem({ item, index, onCreate, onTogglePast, ...rowProps }) {
  const { t } = useTranslation();
  switch (item.type) {
    case 'alertingHeading':
      return <SectionHeading title={t('alarms.sections.alerting')} color="dangerText" isFirst />;
    case 'upcomingHeading':
      return (
        <View className={index > 0 ? 'pt-2.5' : ''}>
          <SectionHeading title={t('alarms.sections.upcoming')} isFirst />
        </View>
      );
    case 'dayHeading':
      return <DayHeading dateKey={item.dateKey} todayKey={rowProps.todayKey} />;
    case 'noUpcoming':
      return (
        <RowGroup className="mb-2.5">
          <ListRow
            icon={faPlus}
            title={t('alarms.nothingUpcoming')}
            subtitle={t('alarms.nothingUpcomingHint')}
            onPress={onCreate}
          />
        </RowGroup>
      );
    case 'pastHeading':
      return (
        <PastHeading count={item.count} isExpanded={item.isExpanded} onToggle={onTogglePast} />
      );
    default:
      return <AlarmRow type={item.type} alarm={item.alarm} {...rowProps} />;
  }
}
