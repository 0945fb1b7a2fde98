// Each key is a color name for AppText and Icon and, in kebab case, a Tailwind color (bg-primary-tint).

// Colors of the surfaces that are dark or saturated in both schemes.
const fixedColors = {
  white: '#FFFFFF',
  accent: '#FCD34D',
  onAccent: '#1F1A05',
  danger: '#DC2626',
  dangerDeep: '#B01E1E',
  forest: '#2F6F3F',
  toastAction: '#86E09B',
  alertTop: '#0B1F14',
  alertMiddle: '#14472A',
  alertBottom: '#20893A',
  alertTextSecondary: '#DDF0E3',
  highlight: 'rgba(255, 255, 255, 0.14)',
  shade: 'rgba(4, 20, 11, 0.45)',
  scrim: 'rgba(3, 7, 14, 0.62)',
};

export const lightPalette = {
  ...fixedColors,
  backgroundTop: '#FCFBF9',
  backgroundBottom: '#FAF6F0',
  card: '#FFFFFF',
  cardSecondary: '#F3F4F6',
  cardOutline: 'rgba(17, 24, 39, 0.04)',
  text: '#111827',
  textSecondary: '#4B5563',
  textMuted: '#626B78',
  primary: '#2F6F3F',
  onPrimary: '#FFFFFF',
  primaryTint: '#E7F5EC',
  dangerText: '#B91C1C',
  dangerTint: '#FEE2E2',
  dangerInset: '#FFF7F7',
  warningText: '#92400E',
  warningTint: '#FEF3C7',
  border: '#E5E7EB',
  inactive: '#CBD2DC',
  brandDot: '#F59E0B',
  toast: '#111827',
};

export const darkPalette = {
  ...fixedColors,
  backgroundTop: '#0F172A',
  backgroundBottom: '#1A3A2A',
  card: '#1E293B',
  cardSecondary: '#273549',
  cardOutline: 'rgba(255, 255, 255, 0.07)',
  text: '#F1F5F9',
  textSecondary: '#CBD5E1',
  textMuted: '#A3B1C6',
  primary: '#6FCF85',
  onPrimary: '#0F172A',
  primaryTint: '#1B3A2A',
  dangerText: '#FCA5A5',
  dangerTint: '#3B1414',
  dangerInset: '#572020',
  warningText: '#FCD34D',
  warningTint: '#3A2A08',
  border: '#334155',
  inactive: '#566579',
  brandDot: '#FCD34D',
  toast: '#334155',
};

export function toKebabCase(colorName) {
  return colorName.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}
