import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SHADOW } from '../../../constants/designTokens';
import { OpenButton, StopButton } from './AlarmActionButtons';

/** Open and Stop for a ringing `alarm` whose card is off screen, or that has no readable record. */
export function RingingBar({ alarm, className }) {
  return (
    <View
      className={`flex-row items-center gap-2 rounded-card bg-danger p-3 pl-4 ${className}`}
      style={SHADOW.floating}
    >
      <AppText weight="bold" color="white" numberOfLines={1} className="flex-1">
        {alarm.title}
      </AppText>
      <OpenButton alarm={alarm} variant="whiteOnDanger" size="small" />
      <StopButton alarm={alarm} size="small" />
    </View>
  );
}
