// A tone pairs a background class with the palette key that keeps 4.5:1 contrast on it.
export const TONES = {
  neutral: { background: 'bg-card-secondary', color: 'textSecondary' },
  primary: { background: 'bg-primary-tint', color: 'primary' },
  warning: { background: 'bg-warning-tint', color: 'warningText' },
  danger: { background: 'bg-danger-tint', color: 'dangerText' },
  solid: { background: 'bg-primary', color: 'onPrimary' },
  onDanger: { background: 'bg-danger-deep', color: 'white' },
  onDangerTint: { background: 'bg-danger-inset', color: 'dangerText' },
  onDark: { background: 'bg-highlight', color: 'white' },
};
