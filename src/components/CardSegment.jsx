import { View } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

/**
 * One row of a card whose rows mount separately in a virtualized list. To keep the shadow
 * continuous, each row draws a Card that extends into the adjacent rows and clips the overflow.
 * It includes the screen's side margin, and `children` add their own padding.
 */
export function CardSegment({ isFirst, isLast, children }) {
  return (
    <View className={`overflow-hidden px-5 ${isFirst ? 'pt-1' : ''} ${isLast ? 'pb-4' : ''}`}>
      <Card
        className={`absolute inset-x-5 ${isFirst ? 'top-0.5' : '-top-10'} ${isLast ? 'bottom-3.5' : '-bottom-10'}`}
      />
      {!isFirst && <Divider className="mx-4" />}
      <View
        className={`mx-px overflow-hidden ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
      >
        {children}
      </View>
    </View>
  );
}
