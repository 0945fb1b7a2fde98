import { faCircleUp } from '@fortawesome/free-solid-svg-icons/faCircleUp';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { ROUTES } from '../../../constants/routes';
import { selectResponseFailure } from '../../../store/alert/selectors';
import { useProblems } from '../../../store/readiness/hooks';
import { selectDamagedRecordCount, selectNewerRecordCount } from '../../../store/storage/selectors';
import { selectIsCapacityEndNear } from '../selectors';
import { useClockSelector } from '../useClockSelector';
import { CapacityBanner } from './CapacityNotice';
import { DamagedRecordsNotice } from './DamagedRecordsNotice';
import { LinkFailureNotice } from './LinkFailureNotice';

const MAX_PROBLEM_BANNER_COUNT = 2;

/** The problems of the phone and the calendars. The last banner counts those that do not fit. */
function ProblemBanners() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // This tab is where a storage problem is resolved, so each of those has a notice of its own.
  const problems = useProblems().filter(({ scope }) => scope !== 'storage');
  const isFolded = problems.length > MAX_PROBLEM_BANNER_COUNT;
  const shownProblems = isFolded ? problems.slice(0, MAX_PROBLEM_BANNER_COUNT - 1) : problems;
  return (
    <>
      {shownProblems.map(({ id, icon, tone, noticeTitle, message, fix }) => (
        <Banner
          key={id}
          icon={icon}
          tone={tone}
          title={noticeTitle}
          message={id === 'permission' ? null : message}
          className="mb-3"
          onPress={fix}
        />
      ))}
      {isFolded && (
        <Banner
          title={t('alarms.notices.moreProblems', {
            count: problems.length - shownProblems.length,
          })}
          className="mb-3"
          onPress={() =>
            navigation.navigate(ROUTES.settings, { screen: ROUTES.settingsHome, pop: true })
          }
        />
      )}
    </>
  );
}

export function AlarmNotices() {
  const { t } = useTranslation();
  const responseFailure = useSelector(selectResponseFailure);
  const damagedCount = useSelector(selectDamagedRecordCount);
  const newerCount = useSelector(selectNewerRecordCount);
  const isCapacityEndNear = useClockSelector(selectIsCapacityEndNear);

  return (
    <>
      {responseFailure?.kind === 'open' && <LinkFailureNotice failure={responseFailure} />}
      <ProblemBanners />
      {damagedCount > 0 && <DamagedRecordsNotice count={damagedCount} />}
      {newerCount > 0 && (
        <Banner
          icon={faCircleUp}
          title={t('alarms.notices.newer', { count: newerCount })}
          message={t('alarms.notices.newerMessage')}
          className="mb-3"
        />
      )}
      {isCapacityEndNear && <CapacityBanner />}
    </>
  );
}
