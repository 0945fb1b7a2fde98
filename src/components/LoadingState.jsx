import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';

const CARD_OPACITY_CLASSES = ['opacity-100', 'opacity-70', 'opacity-40'];

/** Skeleton cards in the shape of the rows that are loading. */
export function LoadingState({ label, className = '' }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('common.loading')}
      className={`gap-2.5 ${className}`}
    >
      {CARD_OPACITY_CLASSES.map(opacityClass => (
        <Card key={opacityClass} className={`gap-3 ${opacityClass}`}>
          <View className="h-5 w-24 rounded-badge bg-border" />
          <View className="h-3.5 w-48 rounded-badge bg-card-secondary" />
          <View className="h-3.5 w-32 rounded-badge bg-card-secondary" />
        </Card>
      ))}
    </View>
  );
}
