import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { TouchDelay } from '../../../components/TouchDelay';
import { SNOOZE_MINUTES } from '../../../constants/limits';
import { alarmActionRequested } from '../../../store/alert/actions';
import { HoldToStopButton } from './HoldToStopButton';
import { OpenLinkButton } from './OpenLinkButton';

export function AlertActions({ alarm }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const requestAction = kind => dispatch(alarmActionRequested({ kind, alarm }));
  return (
    <TouchDelay className="gap-3 px-5 pt-2">
      {alarm.link && <OpenLinkButton url={alarm.link} onPress={() => requestAction('open')} />}
      <HoldToStopButton onStop={() => requestAction('stop')} />
      <Button
        label={t('alert.snooze', { count: SNOOZE_MINUTES })}
        icon={faClock}
        variant="plainOnDark"
        size="medium"
        onPress={() => requestAction('snooze')}
      />
    </TouchDelay>
  );
}
