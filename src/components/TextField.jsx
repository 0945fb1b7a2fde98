import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { SPACING } from '../constants/designTokens';
import { useFontClass } from '../hooks/useFontClass';
import { useHasRoomForIcons } from '../hooks/useHasRoomForIcons';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { IconTile } from './IconTile';

// Long text scrolls inside its field, so that its error and the caret stay above the keyboard.
const INPUT_STYLE = { maxHeight: SPACING[32] };

const ROW_TEXT = { size: 'row', weight: 'regular', inputClass: 'text-input', padding: 'py-3.5' };
const OUTLINED_TEXT = {
  size: 'headline',
  weight: 'medium',
  inputClass: 'text-input-large',
  padding: 'py-3',
};

function getBorderClass({ hasError, isFocused }) {
  if (hasError) {
    return 'border-danger-text';
  }
  return isFocused ? 'border-primary' : 'border-border';
}

/**
 * An outlined field or, with `icon`, a borderless row for a card. `label` is its accessibility
 * label. `summary` covers the text of a row until it is focused. Other props, `ref` included,
 * go to the TextInput.
 */
export function TextField({
  label,
  placeholder,
  icon,
  error,
  summary,
  className = '',
  ...inputProps
}) {
  const palette = usePalette();
  const { size, weight, inputClass, padding } = icon ? ROW_TEXT : OUTLINED_TEXT;
  const fontClass = useFontClass(weight);
  const isIconVisible = useHasRoomForIcons() && Boolean(icon);
  const [isFocused, setIsFocused] = useState(false);
  const boxClass = icon
    ? 'items-start py-1.5'
    : `items-center rounded-card border-2 bg-card px-4 ${getBorderClass({ hasError: Boolean(error), isFocused })}`;
  const isEmpty = !inputProps.value;
  const isSummaryVisible = Boolean(summary) && !isFocused;

  return (
    <View className={className}>
      <View className={`min-h-14 flex-row gap-3 ${boxClass}`}>
        {isIconVisible && (
          <View className="pt-1.5">
            <IconTile icon={icon} tone={error ? 'danger' : isFocused ? 'solid' : 'primary'} />
          </View>
        )}
        {/* A native placeholder is clipped, so this one is text that wraps and sets the height. */}
        <View className="min-h-12 flex-1">
          {isEmpty && (
            <AppText aria-hidden size={size} weight={weight} color="textMuted" className={padding}>
              {placeholder}
            </AppText>
          )}
          <TextInput
            aria-label={label}
            accessibilityHint={isEmpty ? placeholder : undefined}
            maxFontSizeMultiplier={2}
            cursorColor={palette.primary}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            className={`min-h-12 w-full px-0 text-text ${fontClass} ${inputClass} ${padding} ${isEmpty || isSummaryVisible ? 'absolute inset-0' : ''}`}
            style={isEmpty ? undefined : INPUT_STYLE}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            {...inputProps}
          />
          {isSummaryVisible && (
            <View aria-hidden className="pointer-events-none min-h-12 justify-center bg-card">
              {summary}
            </View>
          )}
        </View>
      </View>
      <FieldError
        message={error}
        className={icon ? `pb-3 ${isIconVisible ? 'ps-12' : ''}` : 'px-4 pt-1.5'}
      />
    </View>
  );
}
