import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { getTimeZoneCity } from '../../../domain/timeZones/cityName';
import { useSheet } from '../useSheet';
import { TimeZoneList } from './TimeZoneList';

const HIT_SLOP = { top: 8 };

/** Names the place that the user chose, such as Boston, or else the city in the zone's name. */
export function TimeZoneButton({ time, onSelect }) {
  const { t } = useTranslation();
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const [choice, setChoice] = useState(null);
  const city =
    choice?.timeZone === time.timeZone ? choice.placeName : getTimeZoneCity(time.timeZone);

  function selectTimeZone(timeZone, placeName) {
    setChoice({ timeZone, placeName });
    onSelect(timeZone);
    closeSheet();
  }

  return (
    <>
      <PressableSurface
        accessibilityLabel={t('editor.zone.row', { city })}
        hitSlop={HIT_SLOP}
        onPress={openSheet}
        className="min-h-10 min-w-12 shrink flex-row items-center justify-end gap-1"
      >
        <Icon icon={faGlobe} size={12} color="textSecondary" />
        <AppText size="caption" color="textSecondary" numberOfLines={1} className="shrink">
          {city}
        </AppText>
      </PressableSurface>
      <BottomSheet isTall isScrollable={false} title={t('editor.zone.sheetTitle')} {...sheetProps}>
        <TimeZoneList time={time} onSelect={selectTimeZone} />
      </BottomSheet>
    </>
  );
}
