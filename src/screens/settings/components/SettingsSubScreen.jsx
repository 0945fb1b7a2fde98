import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../../components/Screen';
import { SubScreenHeader } from '../../../components/SubScreenHeader';
import { StorageGate } from './StorageGate';

/** The frame of a screen that shows stored settings. */
export function SettingsSubScreen({ title, children }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <SubScreenHeader title={title} onBack={() => navigation.goBack()} />
      <StorageGate>{children}</StorageGate>
    </Screen>
  );
}
