import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { View } from 'react-native';
import { SHADOW } from '../constants/designTokens';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** Touches pass through, so a toast never blocks the control below it. */
export function ToastCard({ message, isError, isVisible }) {
  return (
    <View
      aria-hidden={!isVisible}
      className="pointer-events-none mx-5 flex-row items-center gap-3 self-stretch rounded-field bg-toast p-3"
      style={SHADOW.floating}
    >
      <IconTile
        icon={isError ? faTriangleExclamation : faCheck}
        tone={isError ? 'onDanger' : 'solid'}
      />
      <AppText size="label" weight="medium" color="white" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
