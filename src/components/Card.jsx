import { View } from 'react-native';
import { SHADOW } from '../constants/designTokens';

/** `hasRows` removes the vertical padding for ListRow children, which bring their own. */
export function Card({ hasRows = false, className = '', ...viewProps }) {
  return (
    <View
      className={`rounded-card border border-card-outline bg-card px-4 ${hasRows ? 'py-0.5' : 'py-4'} ${className}`}
      style={SHADOW.card}
      {...viewProps}
    />
  );
}
