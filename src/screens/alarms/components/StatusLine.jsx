import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ICON_BY_SOURCE } from '../../../constants/iconMaps';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { formatStatus } from '../rowText';

// A status with an `icon` replaces the source. Only an unusual status has a `color`.
const EVENT_CHANGE_STYLE = { icon: faTriangleExclamation, color: 'warningText' };
const STYLE_BY_STATUS = {
  snoozed: { color: 'warningText' },
  missed: { color: 'dangerText' },
  didNotRing: { color: 'dangerText' },
  unscheduled: { icon: faBellSlash, color: 'dangerText' },
  notAccepted: { icon: faBellSlash },
  eventMoved: EVENT_CHANGE_STYLE,
  eventRemoved: EVENT_CHANGE_STYLE,
  reminderCompleted: EVENT_CHANGE_STYLE,
};

/** A row's last line: 'Calendar · Scheduled', or what has happened to the alarm. */
export function StatusLine({ alarm, status }) {
  const { t } = useTranslation();
  const label = formatStatus(alarm, status, useTimeFormat());
  const { icon, color } = STYLE_BY_STATUS[status] ?? {};
  return (
    <View className="flex-row items-center gap-1">
      <Icon
        icon={icon ?? ICON_BY_SOURCE[alarm.source]}
        size={11}
        color={icon && color ? color : 'textMuted'}
      />
      <AppText size="caption" color="textMuted" className="flex-1">
        {!icon && `${t(`common.sources.${alarm.source}`)} · `}
        <AppText size="caption" weight={color ? 'bold' : 'regular'} color={color ?? 'textMuted'}>
          {label}
        </AppText>
      </AppText>
    </View>
  );
}
