import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import Toast from 'react-native-toast-message';
import { useSelector } from 'react-redux';
import { ToastCard } from '../../components/ToastCard';
import { useIsMotionReduced } from '../../context/ReducedMotionContext';
import { useTabBarPadding } from '../../hooks/useBottomPadding';
import { selectIsAlertPresented } from '../../store/alert/selectors';
import { selectLatestNotice } from '../../store/notices/slice';

const VISIBILITY_MS_BY_TONE = { success: 3500, error: 6000 };
const NO_ANIMATION = { type: 'timing', duration: 0 };

// The library renders a toast, off screen, before the first and after the last message.
const renderToast = ({ text1, type, isVisible }) =>
  text1 ? <ToastCard message={text1} isError={type === 'error'} isVisible={isVisible} /> : null;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  const { t } = useTranslation();
  const notice = useSelector(selectLatestNotice);
  // Android can recreate the activity, and so this component, while the store keeps its last notice.
  const [noticeBeforeMount] = useState(notice);
  const isAlertPresented = useSelector(selectIsAlertPresented);
  const bottomOffset = useTabBarPadding();
  const animationConfig = useIsMotionReduced() ? NO_ANIMATION : undefined;

  useEffect(() => {
    if (notice !== noticeBeforeMount) {
      const text1 = t(notice.key, notice.values);
      Toast.show({ type: notice.tone, text1, visibilityTime: VISIBILITY_MS_BY_TONE[notice.tone] });
      AccessibilityInfo.announceForAccessibility(text1);
    }
  }, [notice, noticeBeforeMount, t]);

  // An earlier toast would cover the alert's Stop control.
  useEffect(() => {
    if (isAlertPresented) {
      Toast.hide();
    }
  }, [isAlertPresented]);

  const toast = (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomOffset}
      swipeable={false}
      animationConfig={animationConfig}
    />
  );
  // iOS presents a modal screen above the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  ) : (
    toast
  );
}
