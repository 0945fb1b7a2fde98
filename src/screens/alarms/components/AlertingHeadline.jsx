import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';

/** The icon and title of a card in Alerting now. `children` is the line below the title. */
export function AlertingHeadline({ icon, title, color, children }) {
  const isCompact = useIsCompactLayout();
  return (
    <View className="flex-row items-center gap-3 pe-10">
      {!isCompact && (
        <View className="h-11 w-11 items-center justify-center rounded-full bg-white">
          <Icon icon={icon} size={20} color="danger" />
        </View>
      )}
      <View className="flex-1">
        <AppText size="headline" weight="bold" color={color} numberOfLines={2}>
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}
