import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { LIMITED_FONT_SCALE, SHADOW } from '../../constants/designTokens';
import { ROUTES, ROUTES_WITH_TAB_BAR } from '../../constants/routes';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { selectProblemCount } from '../../store/readiness/selectors';

const TAB_BY_ROUTE = {
  [ROUTES.alarms]: { icon: faBell, labelKey: 'common.tabs.alarms' },
  [ROUTES.import]: { icon: faCalendarPlus, labelKey: 'common.tabs.import' },
  [ROUTES.settings]: { icon: faGear, labelKey: 'common.tabs.settings' },
};

// Content fades out behind the bar, so that no text overlaps the system's home bar.
const FADE_COLORS = ['backgroundBottom', 'backgroundBottom', 'backgroundBottom'];
const FADE_OPACITIES = [0, 1, 1];

// The longest labels fill the bar at this screen width, so they scale only with the width beyond it.
const MIN_SCREEN_WIDTH = 320;

function ProblemBadge({ count }) {
  return (
    <View className="absolute start-1/2 top-0.5 ms-0.5 h-5 min-w-5 items-center justify-center rounded-full border-2 border-card bg-accent px-0.5">
      <AppText size="caption" weight="bold" color="onAccent" maxFontSizeMultiplier={1}>
        {count}
      </AppText>
    </View>
  );
}

function TabButton({ route, isSelected, navigation }) {
  const { t } = useTranslation();
  const { icon, labelKey } = TAB_BY_ROUTE[route.name];
  const color = isSelected ? 'primary' : 'textMuted';
  const count = useSelector(state =>
    route.name === ROUTES.settings ? selectProblemCount(state) : 0,
  );
  const widthRatio = Math.max(useWindowDimensions().width / MIN_SCREEN_WIDTH, 1);
  const tab = t(labelKey);

  function selectTab() {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <PressableSurface
      role="tab"
      accessibilityLabel={count > 0 ? t('common.tabs.withProblems', { tab, count }) : tab}
      aria-selected={isSelected}
      onPress={selectTab}
      className={`min-w-12 shrink grow items-center justify-center gap-0.5 overflow-hidden rounded-full px-1 ${isSelected ? 'bg-primary-tint' : ''}`}
    >
      <Icon icon={icon} size={20} color={color} />
      <AppText
        size="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={Math.min(widthRatio, LIMITED_FONT_SCALE)}
      >
        {tab}
      </AppText>
      {count > 0 && <ProblemBadge count={count} />}
    </PressableSurface>
  );
}

export function FloatingTabBar({ state, navigation }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const nestedRouteName = getFocusedRouteNameFromRoute(state.routes[state.index]);
  if (nestedRouteName && !ROUTES_WITH_TAB_BAR.includes(nestedRouteName)) {
    return null;
  }
  return (
    <View style={[styles.container, { paddingBottom }]}>
      <GradientFill colors={FADE_COLORS} opacities={FADE_OPACITIES} />
      <View
        className="mx-4 h-17 flex-row items-center gap-2 rounded-full border border-border bg-card px-1.5"
        style={SHADOW.floating}
      >
        <View role="tablist" className="h-14 flex-1 flex-row">
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              route={route}
              isSelected={index === state.index}
              navigation={navigation}
            />
          ))}
        </View>
        <PressableSurface
          accessibilityLabel={t('alarms.add')}
          onPress={() => navigation.navigate(ROUTES.editor, {})}
          className="h-14 w-14 items-center justify-center rounded-full bg-primary"
        >
          <Icon icon={faPlus} size={22} color="onPrimary" />
        </PressableSurface>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    end: 0,
    bottom: 0,
    start: 0,
    pointerEvents: 'box-none',
  },
});
