import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { TouchDelay } from '../../../components/TouchDelay';
import { snoozeFailureDismissed } from '../../../store/alert/actions';
import { AlertBackground } from './AlertBackground';

export function SnoozeFailure({ alarmTitle }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const title = t('alert.snoozeFailed.title');
  const message = t('alert.snoozeFailed.message', { title: alarmTitle });
  useAnnouncement(`${title}. ${message}`);

  return (
    <AlertBackground>
      <ScrollView
        indicatorStyle="white"
        contentContainerClassName="grow items-center justify-center gap-3 px-8 py-6"
      >
        <Icon icon={faTriangleExclamation} size={56} color="accent" />
        <AppText role="heading" size="display" weight="bold" color="white" className="text-center">
          {title}
        </AppText>
        <AppText color="alertTextSecondary" className="text-center">
          {message}
        </AppText>
      </ScrollView>
      <TouchDelay className="px-5 pt-2">
        <Button
          label={t('common.close')}
          variant="whiteOnDark"
          onPress={() => dispatch(snoozeFailureDismissed())}
        />
      </TouchDelay>
    </AlertBackground>
  );
}
