import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ROUTES } from '../constants/routes';
import { AlarmsScreen } from '../screens/alarms/AlarmsScreen';
import { FloatingTabBar } from './components/FloatingTabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <FloatingTabBar {...props} />;

export function MainTabs() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name={ROUTES.alarms} component={AlarmsScreen} />
      <Tabs.Screen
        name={ROUTES.import}
        getComponent={() => require('../screens/import/ImportScreen').ImportScreen}
      />
      <Tabs.Screen
        name={ROUTES.settings}
        getComponent={() => require('./SettingsStack').SettingsStack}
      />
    </Tabs.Navigator>
  );
}
