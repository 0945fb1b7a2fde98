import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useClockValue } from '../../../context/ClockContext';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { findSupportedName } from '../../../domain/timeZones/search';
import { padTwoDigits } from '../../../utils/timeFormat';
import { floorToMinute, getUtcOffsetMinutes } from '../../../utils/zonedTime';

function formatUtcOffset(offsetMinutes) {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes ? `:${padTwoDigits(minutes)}` : ''}`;
}

/** Shows the matched place, its country and the time there now. Renders nothing if Intl lacks `zone`. */
export function TimeZoneRow({ zone, selectedTimeZone, onSelect }) {
  const { t } = useTranslation();
  const { timeZone: deviceTimeZone, formatClockTime } = useTimeFormat();
  const now = useClockValue(floorToMinute);
  const name = findSupportedName(zone);
  if (!name) {
    return null;
  }
  const isSelected = name === selectedTimeZone;
  const details = [
    zone.countryName,
    name === deviceTimeZone
      ? t('editor.zone.device')
      : t('editor.zone.offset', { offset: formatUtcOffset(getUtcOffsetMinutes(now, name)) }),
  ];

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={zone.placeName}
      subtitle={details.filter(Boolean).join(' · ')}
      value={formatClockTime(now, name)}
      trailing={
        <View className="w-4">{isSelected && <Icon icon={faCheck} color="primary" />}</View>
      }
      onPress={() => onSelect(name, zone.placeName)}
    />
  );
}
