import { useState } from 'react';

/** Returns how often `value` has decreased since the component mounted. */
export function useDecreaseCount(value) {
  const [previousValue, setPreviousValue] = useState(value);
  const [decreaseCount, setDecreaseCount] = useState(0);
  if (value !== previousValue) {
    setPreviousValue(value);
    setDecreaseCount(value < previousValue ? decreaseCount + 1 : decreaseCount);
  }
  return decreaseCount;
}
