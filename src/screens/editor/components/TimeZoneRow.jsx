import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { findSupportedName } from '../../../domain/timeZones/search';
import { padTwoDigits } from '../../../utils/timeFormat';
import { getUtcOffsetMinutes } from '../../../utils/zonedTime';

const MAX_OTHER_CITIES = 2;

function formatUtcOffset(offsetMinutes) {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes ? `:${padTwoDigits(minutes)}` : ''}`;
}

/** Shows the offset that `zone` has at the alarm's time. Renders nothing if Intl lacks `zone`. */
export function TimeZoneRow({ zone, time, deviceTimeZone, onSelect }) {
  const { t } = useTranslation();
  const name = findSupportedName(zone);
  if (!name) {
    return null;
  }
  const isSelected = name === time.timeZone;
  const locationNames = [zone.countryName, zone.otherCities.slice(0, MAX_OTHER_CITIES).join(', ')];
  const offset = formatUtcOffset(getUtcOffsetMinutes(time.fireAt, name));

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={zone.city}
      subtitle={
        name === deviceTimeZone
          ? t('editor.zone.device')
          : locationNames.filter(Boolean).join(' · ')
      }
      value={t('editor.zone.offset', { offset })}
      trailing={
        <View className="w-4">{isSelected && <Icon icon={faCheck} color="primary" />}</View>
      }
      onPress={() => onSelect(name)}
    />
  );
}
