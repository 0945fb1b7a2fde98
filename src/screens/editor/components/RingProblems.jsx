import { Banner } from '../../../components/Banner';
import { useProblems } from '../../../store/readiness/hooks';
import { selectEventProblems } from '../../../store/readiness/selectors';

const isFirstOfScope = (problem, index, problems) => problem.scope !== problems[index - 1]?.scope;

/** The first problem of each scope that affects the event's alarms. A tap starts its fix. */
export function RingProblems({ eventId, followedCalendarId }) {
  const problems = useProblems(state => selectEventProblems(state, eventId, followedCalendarId));
  return problems
    .filter(isFirstOfScope)
    .map(({ id, scope, icon, tone, title, message, actionLabel, fix }) => (
      <Banner
        key={id}
        icon={icon}
        tone={tone}
        title={title}
        message={scope === 'calendar' ? message : actionLabel}
        className="mt-1"
        onPress={fix}
      />
    ));
}
