import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { LIMITED_FONT_SCALE } from '../../../constants/designTokens';
import { useConventions } from '../../../context/ConventionsContext';

const CONTAINER_STYLE = {
  // The default clips the card's shadow.
  overflow: 'visible',
  // Swipeable positions its actions on the assumption that it has I18nManager's direction.
  direction: I18nManager.isRTL ? 'rtl' : 'ltr',
};

function DeleteBackdrop({ isInCard }) {
  const { t } = useTranslation();
  const { direction } = useConventions();
  return (
    <View aria-hidden className={isInCard ? 'w-20' : 'w-24 ps-2'} style={{ direction }}>
      <View
        className={`flex-1 items-center justify-center gap-1 bg-danger ${isInCard ? '' : 'rounded-card'}`}
      >
        <Icon icon={faTrash} size={18} color="white" />
        <AppText
          size="caption"
          weight="bold"
          color="white"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {t('common.delete')}
        </AppText>
      </View>
    </View>
  );
}

export function SwipeToDelete({ isInCard = false, onDelete, children }) {
  const { direction } = useConventions();
  const swipeableRef = useRef(null);
  const renderBackdrop = () => <DeleteBackdrop isInCard={isInCard} />;

  function requestDeletion() {
    swipeableRef.current.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={CONTAINER_STYLE}
      childrenContainerStyle={{ direction }}
      overshootFriction={6}
      renderLeftActions={direction === 'rtl' ? renderBackdrop : undefined}
      renderRightActions={direction === 'ltr' ? renderBackdrop : undefined}
      onSwipeableWillOpen={requestDeletion}
    >
      {children}
    </Swipeable>
  );
}
