import { View } from 'react-native';

export function Divider({ className = '' }) {
  return <View className={`h-px bg-border ${className}`} />;
}
