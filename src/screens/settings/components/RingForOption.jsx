import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PressableSurface } from '../../../components/PressableSurface';

/** `count` is undefined while this week's events are unknown. */
export function RingForOption({ ringFor, count, isSelected, onSelect }) {
  const { t } = useTranslation();
  const title = t(`sync.ringFor.${ringFor}.title`);
  const detail =
    count === undefined
      ? t(`sync.ringFor.${ringFor}.detail`)
      : t(`sync.ringFor.${ringFor}.countedDetail`, { count });
  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${title}, ${detail}`}
      onPress={onSelect}
      className="min-h-14 flex-row items-center gap-3 py-2.5"
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-full border-2 ${isSelected ? 'border-primary bg-primary' : 'border-text-muted'}`}
      >
        {isSelected && <View className="h-2 w-2 rounded-full bg-card" />}
      </View>
      <View className="flex-1">
        <AppText size="row" weight="medium">
          {title}
        </AppText>
        <AppText size="caption" color="textMuted">
          {detail}
        </AppText>
      </View>
    </PressableSurface>
  );
}
