import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { HeaderTitle } from './HeaderTitle';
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
      <HeaderTitle isCentered={isTitleCentered}>{title}</HeaderTitle>
      {isTitleCentered && <View className="w-10.5" />}
    </View>
  );
}
