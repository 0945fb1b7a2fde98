import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from '../hooks/useAnnouncement';

/** An announced inline error. Renders nothing without `message`. */
export function FieldError({ message, className = '' }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" className={`flex-row items-center gap-1.5 ${className}`}>
      <Icon icon={faCircleExclamation} size={13} color="dangerText" />
      <AppText size="label" weight="medium" color="dangerText" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
