import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { SPACING } from '../constants/designTokens';
import { useFontClass } from '../hooks/useFontClass';
import { usePalette } from '../hooks/usePalette';
import { FieldError } from './FieldError';
import { IconTile } from './IconTile';

// Long text scrolls inside its field, so that its error and the caret stay above the keyboard.
const INPUT_STYLE = { maxHeight: SPACING[32] };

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
export function TextField({ label, icon, error, summary, className = '', ...inputProps }) {
  const palette = usePalette();
  const fontClass = useFontClass(icon ? 'regular' : 'medium');
  const [isFocused, setIsFocused] = useState(false);
  const boxClass = icon
    ? 'items-start py-1.5'
    : `items-center rounded-card border-2 bg-card px-4 ${getBorderClass({ hasError: Boolean(error), isFocused })}`;

  return (
    <View className={className}>
      <View className={`min-h-14 flex-row gap-3 ${boxClass}`}>
        {icon && (
          <View className="pt-1.5">
            <IconTile icon={icon} tone={error ? 'danger' : isFocused ? 'solid' : 'primary'} />
          </View>
        )}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.textMuted}
          cursorColor={palette.primary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-h-12 flex-1 px-0 text-text ${fontClass} ${icon ? 'py-3.5 text-input' : 'py-3 text-input-large'}`}
          style={INPUT_STYLE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {summary && !isFocused && (
          <View
            aria-hidden
            className="pointer-events-none absolute inset-y-0 end-0 start-12 justify-center bg-card"
          >
            {summary}
          </View>
        )}
      </View>
      <FieldError message={error} className={icon ? 'pb-3 ps-12' : 'px-4 pt-1.5'} />
    </View>
  );
}
