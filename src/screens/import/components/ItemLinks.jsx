import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ICON_BY_LINK_KIND } from '../../../constants/iconMaps';

const ICON_SIZE = 12;

/** Shows `label` for the first of `links`, and shows one icon for each kind among the others. */
export function ItemLinks({ links, label }) {
  const [firstLink, ...otherLinks] = links;
  const otherKinds = [...new Set(otherLinks.map(link => link.kind))];
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={ICON_BY_LINK_KIND[firstLink.kind]} size={ICON_SIZE} color="textMuted" />
      <AppText size="caption" color="textMuted" numberOfLines={1} className="shrink pe-1">
        {label}
      </AppText>
      {otherKinds.map(kind => (
        <Icon key={kind} icon={ICON_BY_LINK_KIND[kind]} size={ICON_SIZE} color="textMuted" />
      ))}
    </View>
  );
}
