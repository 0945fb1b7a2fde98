import { memo } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { AlarmNotices } from './AlarmNotices';
import { AlarmRow } from './AlarmRow';
import { CapacityRow } from './CapacityNotice';
import { DayHeading, ListHeading, SectionToggle } from './ListHeadings';
import { NothingUpcomingRow } from './ListPlaceholder';
import { MissedCard } from './MissedCard';
import { MissedGroupCard } from './MissedGroupCard';
import { NextAlarmCard } from './NextAlarmCard';
import { PausedAlarmsRow } from './PausedAlarmsRow';
import { RingingCard } from './RingingCard';
import { SwipeToDelete } from './SwipeToDelete';

const FADE_PROPS = { entering: FadeIn, exiting: FadeOut };
const CARD_BY_TYPE = { ringing: RingingCard, missed: MissedCard, next: NextAlarmCard };

function AlarmCard({ type, ...cardProps }) {
  const Card = CARD_BY_TYPE[type];
  return (
    <View className="px-5 pb-4">
      <SwipeToDelete onDelete={() => cardProps.onDelete(cardProps.alarm)}>
        <Card {...cardProps} />
      </SwipeToDelete>
    </View>
  );
}

function OtherItem({ type, toggles, ...props }) {
  switch (type) {
    case 'heading':
      return <ListHeading section={props.section} />;
    case 'dayHeading':
      return <DayHeading dateKey={props.dateKey} todayKey={props.todayKey} />;
    case 'upcomingToggle':
      return <SectionToggle {...props} section="upcoming" onToggle={toggles.toggleUpcoming} />;
    case 'pastToggle':
      return <SectionToggle {...props} section="past" onToggle={toggles.togglePast} />;
    case 'missedGroup':
      return <MissedGroupCard {...props} onToggle={toggles.toggleMissed} />;
    case 'notices':
      return <AlarmNotices />;
    case 'pause':
      return <PausedAlarmsRow />;
    case 'capacity':
      return <CapacityRow />;
    default:
      return <NothingUpcomingRow />;
  }
}

/** Renders one item of `buildListItems`. The items that have a `status` are alarms. */
export const AlarmListItem = memo(function AlarmListItem({ shouldFade, ...props }) {
  if (!props.status) {
    return (
      <View className="px-5">
        <OtherItem {...props} />
      </View>
    );
  }
  return (
    <Animated.View {...(shouldFade && FADE_PROPS)}>
      {props.type in CARD_BY_TYPE ? <AlarmCard {...props} /> : <AlarmRow {...props} />}
    </Animated.View>
  );
});
