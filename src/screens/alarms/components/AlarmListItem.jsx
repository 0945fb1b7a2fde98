import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeading } from '../../../components/SectionHeading';
import { AlarmNotices } from './AlarmNotices';
import { AlarmRow } from './AlarmRow';
import { DayHeading, PastHeading, UpcomingHeading } from './ListHeadings';

/** Renders one item of `buildListItems`. */
export function AlarmListItem({ item, onCreate, onTogglePast, ...rowProps }) {
  const { t } = useTranslation();
  switch (item.type) {
    case 'alertingHeading':
      return <SectionHeading title={t('alarms.sections.alerting')} color="dangerText" isFirst />;
    case 'notices':
      return <AlarmNotices />;
    case 'upcomingHeading':
      return <UpcomingHeading count={item.count} />;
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
