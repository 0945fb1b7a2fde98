import { useIsCompactLayout } from './useIsCompactLayout';

// Screen width divided by font scale. Below it, a long word does not fit beside an icon.
const MIN_WIDTH_FOR_ICONS = 230;

/** Returns false with very large text, which needs the width of a decorative icon. */
export function useHasRoomForIcons() {
  return !useIsCompactLayout(MIN_WIDTH_FOR_ICONS);
}
