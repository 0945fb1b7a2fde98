import { Chip } from '../../../components/Chip';
import { SPACING } from '../../../constants/designTokens';

/** A chip that fills its share of a wrapping row. The row holds at most `columnCount` of them. */
export function GridChip({ columnCount, disabled, ...chipProps }) {
  // One more chip of this width, plus the gaps, does not fit.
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
