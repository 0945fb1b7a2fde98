import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { SNOOZE_MINUTES } from '../../../constants/limits';
import { alarmActionRequested } from '../../../store/alert/actions';
import { HoldToStopButton } from './HoldToStopButton';
import { OpenLinkButton } from './OpenLinkButton';

// A touch this early was meant for whatever the alert replaced.
const TOUCH_DELAY_MS = 500;

export function AlertActions({ alarm }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isTouchable, setIsTouchable] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsTouchable(true), TOUCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const requestAction = kind => dispatch(alarmActionRequested({ kind, alarm }));
  return (
    <View
      collapsable={false}
      className="gap-3 px-5 pt-2"
      style={isTouchable ? undefined : styles.untouchable}
    >
      {alarm.link && <OpenLinkButton url={alarm.link} onPress={() => requestAction('open')} />}
      <HoldToStopButton onStop={() => requestAction('stop')} />
      <Button
        label={t('alert.snooze', { count: SNOOZE_MINUTES })}
        icon={faClock}
        variant="plainOnDark"
        size="medium"
        onPress={() => requestAction('snooze')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
