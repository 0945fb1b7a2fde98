import { useState } from 'react';

/** Reports whether the content of the ScrollView that gets `overflowProps` exceeds its height. */
export function useScrollOverflow() {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    isOverflowing: Math.round(contentHeight) > Math.round(viewportHeight),
    overflowProps: {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
