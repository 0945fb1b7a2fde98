import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { LinkChip } from '../../../components/LinkChip';
import { ICON_BY_SOURCE } from '../../../constants/iconMaps';

/** The source, link and state of a card in Alerting now. */
export function AlarmBadges({ alarm: { source, link, state }, tone }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-2.5">
      <Badge icon={ICON_BY_SOURCE[source]} label={t(`common.sources.${source}`)} tone={tone} />
      {link && (
        <View className="max-w-link">
          <LinkChip url={link} tone={tone} />
        </View>
      )}
      <Badge label={t(`alarms.states.${state}`)} tone={tone} />
    </View>
  );
}
