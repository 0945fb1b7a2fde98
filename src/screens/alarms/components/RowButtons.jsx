import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { TONES } from '../../../components/tones';
import { ICON_BY_LINK_KIND } from '../../../constants/iconMaps';
import { describeLink } from '../../../domain/links/description';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { alarmUnmuteRequested, alarmUpdateRequested } from '../../../store/alarms/actions';
import { alarmActionRequested } from '../../../store/alert/actions';
import { RequestButton, ResponseButton } from './AlarmActionButtons';

/** Open, with the link's service, host, or place up to its first comma, as its second line. */
function OpenChipButton({ alarm, tone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const widthClass = useHasLargeText() ? '' : 'w-20';
  const { kind, label } = describeLink(alarm.link);
  const { background, color } = TONES[tone];
  return (
    <PressableSurface
      accessibilityLabel={t('alarms.actions.openNamedLabel', { link: label, title: alarm.title })}
      hitSlop={3}
      onPress={() => dispatch(alarmActionRequested({ kind: 'open', alarm }))}
      className={`min-h-10.5 items-center justify-center rounded-field px-1.5 py-0.5 ${widthClass} ${background}`}
    >
      <AppText size="label" weight="bold" color={color} numberOfLines={1}>
        {t('alarms.actions.open')}
      </AppText>
      <View className="-mt-0.5 max-w-full flex-row items-center gap-1">
        <Icon icon={ICON_BY_LINK_KIND[kind]} size={10} color={color} />
        <AppText
          size="caption"
          weight="medium"
          color={color}
          numberOfLines={1}
          // A long host is truncated at its start, to keep its domain visible.
          ellipsizeMode={kind === 'web' ? 'head' : 'tail'}
          className="shrink"
        >
          {kind === 'location' ? label.split(',')[0] : label}
        </AppText>
      </View>
    </PressableSurface>
  );
}

const BUTTON_PROPS = { size: 'small', variant: 'secondary' };
const BUTTON_BY_STATUS = {
  snoozed: alarm => <ResponseButton {...BUTTON_PROPS} kind="stop" alarm={alarm} />,
  notAccepted: alarm => (
    <RequestButton {...BUTTON_PROPS} name="ring" alarm={alarm} request={alarmUnmuteRequested} />
  ),
  eventMoved: alarm => (
    <RequestButton
      {...BUTTON_PROPS}
      variant="warning"
      name="update"
      alarm={alarm}
      request={alarmUpdateRequested}
    />
  ),
};

/** The action that `status` offers, and Open. */
export function RowButtons({ alarm, status, isStarting, className }) {
  const statusButton = BUTTON_BY_STATUS[status]?.(alarm);
  return statusButton || alarm.link ? (
    <View className={`gap-2.5 ${className}`}>
      {statusButton}
      {alarm.link && <OpenChipButton alarm={alarm} tone={isStarting ? 'solid' : 'primary'} />}
    </View>
  ) : null;
}
