import { View } from 'react-native';
import { AppText } from './AppText';

/** `subtitle` is text, or a component that renders text. The parent supplies the side padding. */
export function TabHeader({ title, subtitle }) {
  return (
    <View className="pb-4 pt-3">
      <AppText isTight role="heading" size="display" weight="bold">
        {title}
      </AppText>
      {subtitle ? (
        <AppText size="label" color="textSecondary">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
