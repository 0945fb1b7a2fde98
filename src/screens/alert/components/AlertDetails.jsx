import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ClockTime } from '../../../components/ClockTime';
import { SPACING } from '../../../constants/designTokens';
import { getFireTime } from '../../../domain/alarms/record';
import { getAlertDetails } from '../../../domain/events/alertDetails';
import { isDateKey } from '../../../utils/zonedTime';
import { AlternativeCallButton } from './AlternativeCallButton';
import { EventDetailsCard } from './EventDetailsCard';
import { EventStartLabel } from './EventStartLabel';
import { PulsingBell } from './PulsingBell';

const MIN_HEIGHT_FOR_BELL = 660;
const MIN_HEIGHT_FOR_LARGE_BELL = 800;
const MAX_SHORT_TITLE_LENGTH = 36;

export function AlertDetails({ alarm, isInApp }) {
  const { height, fontScale } = useWindowDimensions();
  const { title, link, alternativeLink, sourceStartAt } = alarm;
  const details = getAlertDetails(alarm);
  const hasDetails = Object.values(details).some(Boolean);
  // The user may have made the other call the alarm's link.
  const hasAlternativeCall = isInApp && alternativeLink !== null && alternativeLink !== link;
  const hasLongTitle = title.length > MAX_SHORT_TITLE_LENGTH;
  const isBellVisible = height / fontScale >= MIN_HEIGHT_FOR_BELL;
  const isBellLarge =
    height / fontScale >= MIN_HEIGHT_FOR_LARGE_BELL && !hasLongTitle && !hasDetails;
  // An all-day event has a plain date and no start time.
  const hasStartTime =
    !isDateKey(sourceStartAt) && (alarm.source !== 'manual' || alarm.timing !== 0);

  return (
    <ScrollView
      indicatorStyle="white"
      // The clipped end of a long details card has the card's corners.
      className="mx-5 mb-1 rounded-b-card"
      contentContainerClassName="grow items-center justify-center pb-5"
    >
      {isBellVisible && <PulsingBell diameter={isBellLarge ? SPACING[48] : SPACING[28]} />}
      <ClockTime
        timestamp={getFireTime(alarm)}
        size={isBellVisible || !hasDetails ? 'clock' : 'hero'}
        color="white"
      />
      <View className="items-center gap-3 self-stretch">
        <AppText
          role="heading"
          size={hasLongTitle ? 'title' : 'display'}
          weight="bold"
          color="white"
          className="max-w-full text-center"
        >
          {title}
        </AppText>
        {hasStartTime && <EventStartLabel startTime={Date.parse(sourceStartAt)} />}
        {/* Below long notes, the button would be off screen. */}
        {hasAlternativeCall && <AlternativeCallButton alarm={alarm} />}
        {hasDetails && <EventDetailsCard {...details} />}
      </View>
    </ScrollView>
  );
}
