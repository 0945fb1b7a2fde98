import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { LIMITED_FONT_SCALE } from '../../../constants/designTokens';

function DeleteBackdrop({ isInCard }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden className={isInCard ? 'w-20' : 'w-24 ps-2'}>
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
  const swipeableRef = useRef(null);

  function requestDeletion() {
    swipeableRef.current.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      overshootFriction={6}
      renderRightActions={() => <DeleteBackdrop isInCard={isInCard} />}
      onSwipeableWillOpen={requestDeletion}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // The default clips the card's shadow.
  container: { overflow: 'visible' },
});
