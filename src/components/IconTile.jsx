import { View } from 'react-native';
import { Icon } from './Icon';
import { TONES } from './tones';

export function IconTile({ icon, tone = 'primary' }) {
  const { background, color } = TONES[tone];
  return (
    <View className={`h-9 w-9 items-center justify-center rounded-tile ${background}`}>
      <Icon icon={icon} color={color} />
    </View>
  );
}
