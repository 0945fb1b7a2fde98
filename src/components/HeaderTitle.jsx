import { LIMITED_FONT_SCALE } from '../constants/designTokens';
import { AppText } from './AppText';

/** The title in the header of a screen or a sheet. It fills the rest of its row. */
export function HeaderTitle({ isCentered = false, children }) {
  return (
    <AppText
      role="heading"
      size="title"
      weight="bold"
      numberOfLines={2}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      className={`flex-1 ${isCentered ? 'text-center' : ''}`}
    >
      {children}
    </AppText>
  );
}
