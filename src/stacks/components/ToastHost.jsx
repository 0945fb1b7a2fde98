import { useCallback, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast from 'react-native-toast-message';
import { useSelector } from 'react-redux';
import { SPACING, TAB_BAR_HEIGHT } from '../../constants/designTokens';
import { ROUTES, ROUTES_WITH_TAB_BAR } from '../../constants/routes';
import { useIsMotionReduced } from '../../context/ReducedMotionContext';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { selectRingingAlerts } from '../../store/alert/selectors';
import { selectLatestNotice } from '../../store/notices/slice';
import { NoticeToast } from './NoticeToast';

const VISIBILITY_MS_BY_TONE = { success: 3500, error: 6000 };
const UNDO_VISIBILITY_MS = 10000;
const RINGING_BAR_HEIGHT = SPACING[20];
const NO_ANIMATION = { type: 'timing', duration: 0 };

// The library renders a toast, off screen, before the first and after the last message.
const renderToast = ({ text1, props, isVisible }) =>
  text1 ? <NoticeToast message={text1} notice={props} isVisible={isVisible} /> : null;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

function useRouteName(containerRef) {
  const subscribe = useCallback(
    listener => containerRef.addListener('state', listener),
    [containerRef],
  );
  return useSyncExternalStore(subscribe, () =>
    containerRef.isReady() ? containerRef.getCurrentRoute().name : ROUTES.alarms,
  );
}

/**
 * Returns the notice to show, or null. It ends early when an alarm starts to ring or a screen
 * without the tab bar opens. The result of the Editor's Save or Delete waits until it has closed.
 */
function useVisibleNotice(routeName, newestAlertId) {
  const notice = useSelector(selectLatestNotice);
  // Android can recreate the activity, and so this component, while the store keeps its last notice.
  const [endedId, setEndedId] = useState(notice?.id ?? 0);
  const endNotice = useCallback(id => setEndedId(previousId => Math.max(previousId, id)), []);
  const endLatestNotice = useEffectEvent(() => endNotice(notice?.id ?? 0));

  useEffect(() => {
    if (!ROUTES_WITH_TAB_BAR.includes(routeName)) {
      endLatestNotice();
    }
  }, [routeName]);

  useEffect(() => {
    if (newestAlertId) {
      endLatestNotice();
    }
  }, [newestAlertId]);

  const isWaiting = routeName === ROUTES.editor && notice?.tone === 'success';
  return { notice: notice?.id > endedId && !isWaiting ? notice : null, endNotice };
}

export function ToastHost({ containerRef }) {
  const { t } = useTranslation();
  const routeName = useRouteName(containerRef);
  const newestAlertId = useSelector(state => selectRingingAlerts(state).at(-1)?.id);
  const { notice, endNotice } = useVisibleNotice(routeName, newestAlertId);
  // The screens without a tab bar have their errors, Save and Stop at the bottom.
  const position = ROUTES_WITH_TAB_BAR.includes(routeName) ? 'bottom' : 'top';
  const topOffset = useSafeAreaInsets().top + (newestAlertId ? RINGING_BAR_HEIGHT : SPACING[1]);
  const bottomOffset = useBottomPadding() + TAB_BAR_HEIGHT + SPACING[3];
  const animationConfig = useIsMotionReduced() ? NO_ANIMATION : undefined;
  const message = notice && t(notice.key, notice.values);

  useEffect(() => {
    if (!notice) {
      Toast.hide();
      return;
    }
    Toast.show({
      type: notice.tone,
      text1: message,
      props: notice,
      position,
      visibilityTime: notice.deletion ? UNDO_VISIBILITY_MS : VISIBILITY_MS_BY_TONE[notice.tone],
      onHide: () => endNotice(notice.id),
    });
    AccessibilityInfo.announceForAccessibility(message);
  }, [notice, message, position, endNotice]);

  const toast = (
    <Toast
      config={TOAST_CONFIG}
      topOffset={topOffset}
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
