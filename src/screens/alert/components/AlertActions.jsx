import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { TouchDelay } from '../../../components/TouchDelay';
import { LIMITED_FONT_SCALE } from '../../../constants/designTokens';
import { SNOOZE_MINUTES } from '../../../constants/limits';
import { useClockValue } from '../../../context/ClockContext';
import { canRingAtStart } from '../../../domain/alarms/responses';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { alarmActionRequested } from '../../../store/alert/actions';
import { HoldToStopButton } from './HoldToStopButton';
import { OpenLinkButton } from './OpenLinkButton';

export function AlertActions({ alarm }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isEventAhead = useClockValue(now => canRingAtStart(alarm, now));
  const isCompact = useIsCompactLayout();
  const postponeButtonProps = {
    variant: 'plainOnDark',
    size: isCompact ? 'small' : 'medium',
    // Like Open and Stop, so that the pinned buttons leave the title in view.
    maxFontScale: LIMITED_FONT_SCALE,
    className: 'max-w-full grow',
  };
  const requestAction = kind => dispatch(alarmActionRequested({ kind, alarm }));
  return (
    <View className="gap-3 px-5 pt-2">
      {alarm.link && (
        <TouchDelay>
          <OpenLinkButton url={alarm.link} onPress={() => requestAction('open')} />
        </TouchDelay>
      )}
      {/* A hold outlasts the touch delay, so it counts from the first moment. */}
      <HoldToStopButton onStop={() => requestAction('stop')} />
      <TouchDelay className={`flex-row flex-wrap ${isCompact ? 'gap-y-3 py-1.5' : ''}`}>
        <Button
          label={t('alert.snooze', { count: SNOOZE_MINUTES })}
          icon={faClock}
          onPress={() => requestAction('snooze')}
          {...postponeButtonProps}
        />
        {isEventAhead && (
          <Button
            label={t('alert.ringAtStart')}
            icon={faBell}
            onPress={() => requestAction('ringAtStart')}
            {...postponeButtonProps}
          />
        )}
      </TouchDelay>
    </View>
  );
}
