import { Chip } from './Chip';
import { SPACING } from '../constants/designTokens';

/** A chip that grows in a wrapping row of at most `columnCount` chips. */
export function GridChip({ columnCount, disabled, ...chipProps }) {
  // With the gaps, `columnCount + 1` chips of this width exceed the width of the row.
  const minWidth = `${100 / (columnCount + 1)}%`;
  return (
    <Chip
      disabled={disabled}
      className={`grow ${disabled ? 'opacity-40' : ''}`}
      style={{ minWidth, paddingLeft: SPACING[1], paddingRight: SPACING[1] }}
      {...chipProps}
    />
  );
}
