import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { ICON_BY_LINK_KIND } from '../../../constants/iconMaps';
import { describeLink } from '../../../domain/links/description';
import { alarmDismissRequested } from '../../../store/alarms/actions';
import { alarmActionRequested } from '../../../store/alert/actions';
import { linkOpenRequested } from '../../../store/links/actions';
import { useRequest } from '../../../store/notices/useRequest';

/** Opens `alarm.link`. For an alerting or missed `alarm`, it also records the 'open' response. */
export function OpenButton({ alarm, size = 'medium', ...buttonProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  if (!alarm.link) {
    return null;
  }
  const openLink = () =>
    dispatch(
      alarm.state === 'scheduled'
        ? linkOpenRequested(alarm.link)
        : alarmActionRequested({ kind: 'open', alarm }),
    );
  return (
    <Button
      label={t('alarms.actions.open')}
      accessibilityLabel={t('alarms.actions.openLabel', { title: alarm.title })}
      icon={size === 'small' ? undefined : ICON_BY_LINK_KIND[describeLink(alarm.link).kind]}
      size={size}
      onPress={openLink}
      {...buttonProps}
    />
  );
}

export function StopButton({ alarm, size = 'medium', ...buttonProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Button
      label={t('alarms.actions.stop')}
      accessibilityLabel={t('alarms.actions.stopLabel', { title: alarm.title })}
      icon={size === 'small' ? undefined : faStop}
      variant={alarm.link ? 'deepOnDanger' : 'whiteOnDanger'}
      size={size}
      onPress={() => dispatch(alarmActionRequested({ kind: 'stop', alarm }))}
      {...buttonProps}
    />
  );
}

export function DismissButton({ alarm, ...buttonProps }) {
  const { t } = useTranslation();
  const { sendRequest } = useRequest();
  return (
    <Button
      label={t('alarms.actions.dismiss')}
      accessibilityLabel={t('alarms.actions.dismissLabel', { title: alarm.title })}
      size="medium"
      onPress={() => sendRequest(alarmDismissRequested(alarm.id))}
      {...buttonProps}
    />
  );
}
