import { memo } from 'react';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { SPACING } from '../../../constants/designTokens';
import { MissedCard } from './MissedCard';
import { PastCard } from './PastCard';
import { RingingCard } from './RingingCard';
import { SwipeToDelete } from './SwipeToDelete';
import { UpcomingCard } from './UpcomingCard';

const CARD_BY_TYPE = {
  ringing: RingingCard,
  missed: MissedCard,
  upcoming: UpcomingCard,
  past: PastCard,
};
const ROW_STYLE = { paddingBottom: SPACING[2.5] };

export const AlarmRow = memo(function AlarmRow({ type, onEdit, ...cardProps }) {
  const AlarmCard = CARD_BY_TYPE[type];
  const { alarm, onDelete } = cardProps;
  return (
    <Animated.View entering={FadeIn} exiting={FadeOut} style={ROW_STYLE}>
      <SwipeToDelete onDelete={() => onDelete(alarm)}>
        <AlarmCard onEdit={() => onEdit(alarm)} {...cardProps} />
      </SwipeToDelete>
    </Animated.View>
  );
});
