import { useEffect, useMemo, useState } from 'react';

/** Returns which parts of the list are expanded, and the functions that change this. */
export function useExpandedSections({ upcoming, past }) {
  const [isMissedExpanded, setIsMissedExpanded] = useState(false);
  const [isPastExpanded, setIsPastExpanded] = useState(true);
  const [isUpcomingCollapsed, setIsUpcomingCollapsed] = useState(false);

  // An alarm that the user has just added must be visible.
  useEffect(() => setIsUpcomingCollapsed(false), [upcoming.length]);

  const toggles = useMemo(
    () => ({
      toggleMissed: () => setIsMissedExpanded(isExpanded => !isExpanded),
      togglePast: () => setIsPastExpanded(isExpanded => !isExpanded),
      // A virtualized list cannot scroll to an unmeasured row, so Upcoming collapses to show Past.
      toggleUpcoming() {
        setIsUpcomingCollapsed(isCollapsed => !isCollapsed);
        setIsPastExpanded(true);
        setIsMissedExpanded(false);
      },
    }),
    [],
  );

  const isUpcomingExpanded = !isUpcomingCollapsed || past.length === 0;
  return { isMissedExpanded, isUpcomingExpanded, isPastExpanded, toggles };
}
