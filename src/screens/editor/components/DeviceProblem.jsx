import { Banner } from '../../../components/Banner';
import { useProblems } from '../../../store/readiness/hooks';

/** The first phone setting that could keep this alarm from ringing. A tap starts its fix. */
export function DeviceProblem() {
  const problem = useProblems().find(({ scope }) => scope === 'device');
  if (!problem) {
    return null;
  }
  const { icon, tone, noticeTitle, fix } = problem;
  return <Banner icon={icon} tone={tone} title={noticeTitle} className="mt-1" onPress={fix} />;
}
