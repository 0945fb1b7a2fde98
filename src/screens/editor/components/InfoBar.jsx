import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';

/** A tinted line of text, which `children` are. `trailing` is a control at its end. */
export function InfoBar({ icon, trailing, children }) {
  return (
    <View className="min-h-10 flex-row items-center gap-2 rounded-segment bg-primary-tint px-3">
      <Icon icon={icon} size={14} color="primary" />
      <AppText size="label" color="primary" className="flex-1 py-2">
        {children}
      </AppText>
      {trailing}
    </View>
  );
}
