import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { LinkChip } from '../../../components/LinkChip';
import { ICON_BY_SOURCE } from '../../../constants/iconMaps';

const BADGE_BY_STATUS = {
  snoozed: { icon: faClock, tone: 'warning' },
  didNotRing: { icon: faBellSlash, tone: 'danger' },
  missed: { icon: faBellSlash, tone: 'danger' },
  stopped: { icon: faCheck },
  opened: { icon: faCheck },
};

/** `tone` applies to all badges of a colored card. */
export function AlarmBadges({ alarm, status, tone, linkTone = tone }) {
  const { t } = useTranslation();
  const { source, link } = alarm;
  const statusBadge = BADGE_BY_STATUS[status];
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-2.5">
      {source && (
        <Badge icon={ICON_BY_SOURCE[source]} label={t(`common.sources.${source}`)} tone={tone} />
      )}
      {link && (
        <View className="max-w-link">
          <LinkChip url={link} tone={linkTone} />
        </View>
      )}
      <Badge
        label={t(`alarms.states.${status}`)}
        icon={statusBadge?.icon}
        tone={tone ?? statusBadge?.tone}
      />
    </View>
  );
}
