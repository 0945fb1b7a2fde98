import { useConventions } from '../context/ConventionsContext';

const APP_FONT_CLASSES = { regular: 'font-regular', medium: 'font-medium', bold: 'font-bold' };
const SYSTEM_FONT_CLASSES = {
  regular: 'font-system-regular',
  medium: 'font-system-medium',
  bold: 'font-system-bold',
};

/** Returns the class of `weight` in Reddit Sans, or in the system font for a script that it lacks. */
export function useFontClass(weight) {
  return (useConventions().hasAppFont ? APP_FONT_CLASSES : SYSTEM_FONT_CLASSES)[weight];
}
