import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { PressableSurface } from '../PressableSurface';
import { LIMITED_FONT_SCALE } from '../../constants/designTokens';
import { useTimeFormat } from '../../context/TimeFormatContext';

export function MonthHeader({ month, minMonth, maxMonth, isExpanded, onToggle, onStep }) {
  const { t } = useTranslation();
  const { capitalizeDate, formatDateKey } = useTimeFormat();
  const monthText = capitalizeDate(formatDateKey(month, 'month'));
  return (
    <View className="flex-row items-center gap-3">
      <PressableSurface
        accessibilityLabel={t('editor.date.chooseMonth', { month: monthText })}
        aria-expanded={isExpanded}
        onPress={onToggle}
        className="min-h-12 flex-1 flex-row items-center gap-2"
      >
        <AppText
          size="headline"
          weight="bold"
          color="primary"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          className="shrink"
        >
          {monthText}
        </AppText>
        <Icon icon={isExpanded ? faChevronUp : faChevronDown} size={12} color="primary" />
      </PressableSurface>
      <IconButton
        icon={faChevronLeft}
        variant="primary"
        size="small"
        accessibilityLabel={t('editor.date.previousMonth')}
        isDisabled={month <= minMonth}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={faChevronRight}
        variant="primary"
        size="small"
        accessibilityLabel={t('editor.date.nextMonth')}
        isDisabled={month >= maxMonth}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
