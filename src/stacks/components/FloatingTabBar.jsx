import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { LIMITED_FONT_SCALE, SHADOW, SPACING } from '../../constants/designTokens';
import { ROUTES } from '../../constants/routes';
import { useBottomPadding } from '../../hooks/useBottomPadding';

const TAB_BY_ROUTE = {
  [ROUTES.alarms]: { icon: faBell, labelKey: 'common.tabs.alarms' },
  [ROUTES.import]: { icon: faCalendarPlus, labelKey: 'common.tabs.import' },
  [ROUTES.settings]: { icon: faGear, labelKey: 'common.tabs.settings' },
};

// Content fades out behind the bar, so that no text overlaps the system's home bar.
const FADE_COLORS = ['backgroundBottom', 'backgroundBottom', 'backgroundBottom'];
const FADE_OPACITIES = [0, 1, 1];

function TabButton({ route, isSelected, navigation }) {
  const { t } = useTranslation();
  const { icon, labelKey } = TAB_BY_ROUTE[route.name];
  const color = isSelected ? 'primary' : 'textMuted';

  function selectTab() {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <PressableSurface
      role="tab"
      accessibilityLabel={t(labelKey)}
      aria-selected={isSelected}
      onPress={selectTab}
      className={`flex-1 items-center justify-center gap-0.5 overflow-hidden rounded-full ${isSelected ? 'bg-primary-tint' : ''}`}
    >
      <Icon icon={icon} size={20} color={color} />
      <AppText
        size="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {t(labelKey)}
      </AppText>
    </PressableSurface>
  );
}

export function FloatingTabBar({ state, navigation }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const nestedRouteName = getFocusedRouteNameFromRoute(state.routes[state.index]);
  if (nestedRouteName && nestedRouteName !== ROUTES.settingsHome) {
    return null;
  }
  return (
    <View style={[styles.container, { paddingBottom }]}>
      <GradientFill colors={FADE_COLORS} opacities={FADE_OPACITIES} />
      <View
        role="tablist"
        className="mx-4 h-17 flex-row rounded-full border border-border bg-card p-1.5 pr-20"
        style={SHADOW.floating}
      >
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
        className="absolute right-6 top-3 h-16 w-16 items-center justify-center rounded-full border-4 border-card bg-primary"
        style={SHADOW.floating}
      >
        <Icon icon={faPlus} size={22} color="onPrimary" />
      </PressableSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  // The top padding contains the raised button, because Android ignores touches outside a parent.
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: SPACING[6],
    pointerEvents: 'box-none',
  },
});
