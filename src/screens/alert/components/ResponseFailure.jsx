import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { TouchDelay } from '../../../components/TouchDelay';
import { responseFailureDismissed } from '../../../store/alert/actions';
import { alertLinkRetryRequested } from '../../../store/links/actions';
import { AlertBackground } from './AlertBackground';

export function ResponseFailure({ failure }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const title = t(`alert.${failure.kind}Failed.title`);
  const message = t(`alert.${failure.kind}Failed.message`, { title: failure.title });
  const canRetry = failure.kind === 'open';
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
      <TouchDelay className="gap-3 px-5 pt-2">
        {canRetry && (
          <Button
            label={t('alert.openFailed.retry')}
            variant="whiteOnDark"
            onPress={() => dispatch(alertLinkRetryRequested(failure))}
          />
        )}
        <Button
          label={t('common.close')}
          variant={canRetry ? 'plainOnDark' : 'whiteOnDark'}
          onPress={() => dispatch(responseFailureDismissed())}
        />
      </TouchDelay>
    </AlertBackground>
  );
}
