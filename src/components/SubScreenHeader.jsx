import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITED_FONT_SCALE } from '../constants/designTokens';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Shows Back, or Close when `isModal`. */
export function SubScreenHeader({ title, onBack, isModal = false }) {
  const { t } = useTranslation();
  const isTitleCentered = !useHasLargeText();
  return (
    <View className="flex-row items-center gap-3 px-5 py-3">
      <IconButton
        icon={isModal ? faXmark : faChevronLeft}
        accessibilityLabel={isModal ? t('common.close') : t('common.back')}
        onPress={onBack}
      />
      <AppText
        role="heading"
        size="title"
        weight="bold"
        numberOfLines={2}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        className={`flex-1 ${isTitleCentered ? 'text-center' : ''}`}
      >
        {title}
      </AppText>
      {isTitleCentered && <View className="w-10.5" />}
    </View>
  );
}
