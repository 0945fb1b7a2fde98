import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';

// Six digits are easier to read and to type in two groups.
const formatPasscode = passcode => passcode.replace(/^(\d{3})(\d{3})$/, '$1 $2');

function DetailRow({ icon, children }) {
  return (
    <View accessible className="flex-row items-center gap-3">
      <Icon icon={icon} size={16} color="alertTextSecondary" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        {children}
      </View>
    </View>
  );
}

export function EventDetailsCard({ location, passcode, notes }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3 self-stretch rounded-card bg-highlight p-4">
      {location && (
        <DetailRow icon={faLocationDot}>
          <AppText color="white" className="max-w-full">
            {location}
          </AppText>
        </DetailRow>
      )}
      {passcode && (
        <DetailRow icon={faKey}>
          <AppText color="white">{t('alert.passcode')}</AppText>
          <AppText selectable direction="ltr" weight="bold" color="white" className="max-w-full">
            {formatPasscode(passcode)}
          </AppText>
        </DetailRow>
      )}
      {notes && (location || passcode) && <View className="h-px bg-highlight" />}
      {notes && <AppText color="white">{notes}</AppText>}
    </View>
  );
}
