import { View } from 'react-native';
import { LIMITED_FONT_SCALE, SHADOW } from '../constants/designTokens';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

const HIT_SLOP = { top: 4, bottom: 4 };

/** `options` is `[{ value, label }]`. Each segment has the role 'tab'. */
export function SegmentedControl({ options, value, onChange }) {
  return (
    <View
      role="tablist"
      className="flex-row rounded-field border border-card-outline bg-card p-1"
      style={SHADOW.card}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={option.value}
            role="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            hitSlop={HIT_SLOP}
            onPress={() => onChange(option.value)}
            className={`min-h-10 flex-1 items-center justify-center overflow-hidden rounded-segment px-1 ${isSelected ? 'bg-primary' : ''}`}
          >
            <AppText
              size="row"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </PressableSurface>
        );
      })}
    </View>
  );
}
