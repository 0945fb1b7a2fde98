import { AppText } from './AppText';

/** `isFirst` drops the top spacing directly below a header. */
export function SectionHeading({ title, color = 'textSecondary', isFirst = false }) {
  return (
    <AppText
      isCapitalized
      role="heading"
      size="caption"
      weight="bold"
      color={color}
      className={`px-1 pb-2 ${isFirst ? '' : 'pt-5'}`}
    >
      {title}
    </AppText>
  );
}
