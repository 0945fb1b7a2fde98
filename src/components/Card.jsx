import { View } from 'react-native';
import { SHADOW } from '../constants/designTokens';

/** `hasRows` removes the vertical padding for ListRow children, and `isFlush` all padding. */
export function Card({ hasRows = false, isFlush = false, className = '', ...viewProps }) {
  const paddingClass = hasRows ? 'px-4 py-0.5' : 'p-4';
  return (
    <View
      className={`rounded-card border border-card-outline bg-card ${isFlush ? '' : paddingClass} ${className}`}
      style={SHADOW.card}
      {...viewProps}
    />
  );
}
