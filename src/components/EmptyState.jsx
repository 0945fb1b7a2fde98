import { View } from 'react-native';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { Card } from './Card';
import { Icon } from './Icon';
import { TONES } from './tones';

/** An empty, denied or failed state. Without `icon` it shows the brand mark. Children are Buttons. */
export function EmptyState({ icon, tone = 'primary', title, message, className, children }) {
  const { background, color } = TONES[tone];
  const isCompact = useIsCompactLayout();
  const iconSize = isCompact ? 24 : 36;
  return (
    <Card className={className}>
      <View className={`items-center gap-2 ${isCompact ? '' : 'px-2 pb-2 pt-4'}`}>
        <View
          className={`items-center justify-center rounded-full ${isCompact ? 'h-16 w-16' : 'mb-2 h-24 w-24'} ${background}`}
        >
          {icon ? (
            <Icon icon={icon} size={iconSize} color={color} />
          ) : (
            <BrandMark size={iconSize * 1.5} />
          )}
        </View>
        <AppText role="heading" size="title" weight="bold" className="text-center">
          {title}
        </AppText>
        <AppText size="row" color="textSecondary" className="text-center">
          {message}
        </AppText>
        {children ? <View className="gap-2.5 self-stretch pt-4">{children}</View> : null}
      </View>
    </Card>
  );
}
