import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONES } from './tones';

export function Badge({ label, icon, tone = 'neutral' }) {
  const { background, color } = TONES[tone];
  return (
    <View
      className={`max-w-full shrink flex-row items-center gap-1 rounded-badge px-2 py-1 ${background}`}
    >
      {icon && <Icon icon={icon} size={11} color={color} />}
      <AppText size="caption" weight="medium" color={color} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
