import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { LIMITED_FONT_SCALE } from '../../../constants/designTokens';
import { parseTypedTime } from '../../../domain/editor/typedTime';
import { usePalette } from '../../../hooks/usePalette';
import { foldDigits } from '../../../utils/textFolding';

/**
 * Takes the time as digits. `onChange` runs for each, and a digit that no time has is ignored, so
 * Save always takes the visible value. `periodStartHour` is that of `parseTypedTime`.
 */
export function TimeInput({ initialClock, placeholder, periodStartHour, onChange, onEnd, ref }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [text, setText] = useState('');

  function changeText(nextText) {
    const digits = foldDigits(nextText).replace(/\D/g, '');
    const time = digits ? parseTypedTime(digits, periodStartHour) : { text: '', ...initialClock };
    if (time) {
      setText(time.text);
      onChange({ hour: time.hour, minute: time.minute });
    }
  }

  return (
    <TextInput
      autoFocus
      ref={ref}
      aria-label={t('editor.wheel.input')}
      inputMode="numeric"
      enterKeyHint="done"
      value={text}
      placeholder={placeholder}
      placeholderTextColor={palette.textMuted}
      cursorColor={palette.primary}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      className="h-12 w-28 rounded-segment border-2 border-primary bg-card p-0 text-center font-bold text-input-time text-text"
      onChangeText={changeText}
      onBlur={onEnd}
    />
  );
}
