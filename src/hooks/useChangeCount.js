import { useState } from 'react';

/** Returns how often the primitive `value` has changed since the component mounted. */
export function useChangeCount(value) {
  const [{ previousValue, count }, setState] = useState({ previousValue: value, count: 0 });
  if (value !== previousValue) {
    setState({ previousValue: value, count: count + 1 });
  }
  return count;
}
