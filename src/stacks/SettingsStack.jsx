import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ROUTES } from '../constants/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

const Stack = createNativeStackNavigator();

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={ROUTES.settingsHome} component={SettingsScreen} />
      <Stack.Screen
        name={ROUTES.defaultSound}
        getComponent={() => require('../screens/settings/DefaultSoundScreen').DefaultSoundScreen}
      />
      <Stack.Screen
        name={ROUTES.soundLibrary}
        getComponent={() => require('../screens/settings/SoundLibraryScreen').SoundLibraryScreen}
      />
      <Stack.Screen
        name={ROUTES.calendarSync}
        getComponent={() => require('../screens/settings/CalendarSyncScreen').CalendarSyncScreen}
      />
      <Stack.Screen
        name={ROUTES.about}
        getComponent={() => require('../screens/settings/AboutScreen').AboutScreen}
      />
    </Stack.Navigator>
  );
}
