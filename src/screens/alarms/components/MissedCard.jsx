import { DismissButton, OpenButton } from './AlarmActionButtons';
import { PastCard } from './PastCard';

export function MissedCard({ alarm, ...cardProps }) {
  return (
    <PastCard alarm={alarm} {...cardProps}>
      <OpenButton alarm={alarm} variant="secondary" className="grow" />
      <DismissButton alarm={alarm} className="grow" />
    </PastCard>
  );
}
