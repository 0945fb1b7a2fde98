import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { ICON_BY_LINK_KIND } from '../../../constants/iconMaps';
import { SNOOZE_MINUTES } from '../../../constants/limits';
import { describeLink } from '../../../domain/links/description';
import { alarmActionRequested } from '../../../store/alert/actions';
import { useRequest } from '../../../store/notices/useRequest';

/** `name` is a key of `alarms.actions`. The accessibility label also names the alarm. */
function AlarmButton({ name, alarm, ...buttonProps }) {
  const { t } = useTranslation();
  const values = { title: alarm.title, minutes: SNOOZE_MINUTES };
  return (
    <Button
      label={t(`alarms.actions.${name}`, values)}
      accessibilityLabel={t(`alarms.actions.${name}Label`, values)}
      size="medium"
      {...buttonProps}
    />
  );
}

/** `kind` is 'open', 'stop', 'snooze' or 'ringAtStart'. */
export function ResponseButton({ kind, alarm, ...buttonProps }) {
  const dispatch = useDispatch();
  const sendResponse = () => dispatch(alarmActionRequested({ kind, alarm }));
  return <AlarmButton name={kind} alarm={alarm} onPress={sendResponse} {...buttonProps} />;
}

/** Dispatches `request(alarm.id)`, and shows a failure in a toast. */
export function RequestButton({ request, alarm, ...buttonProps }) {
  const { sendRequest } = useRequest();
  return (
    <AlarmButton alarm={alarm} onPress={() => sendRequest(request(alarm.id))} {...buttonProps} />
  );
}

/** Renders nothing without `alarm.link`. */
export function OpenButton({ alarm, ...buttonProps }) {
  return alarm.link ? (
    <ResponseButton
      kind="open"
      alarm={alarm}
      icon={ICON_BY_LINK_KIND[describeLink(alarm.link).kind]}
      {...buttonProps}
    />
  ) : null;
}

/** Stop on a red surface. It is the main button unless Open is beside it. */
export function StopButton({ alarm, ...buttonProps }) {
  return (
    <ResponseButton
      kind="stop"
      alarm={alarm}
      icon={faStop}
      variant={alarm.link ? 'deepOnDanger' : 'whiteOnDanger'}
      {...buttonProps}
    />
  );
}
