import { ICON_BY_LINK_KIND } from '../constants/iconMaps';
import { describeLink } from '../domain/links/description';
import { Badge } from './Badge';

/** A badge that names the service, place or host of `url`. */
export function LinkChip({ url, tone = 'primary' }) {
  const { kind, label } = describeLink(url);
  return <Badge icon={ICON_BY_LINK_KIND[kind]} label={label} tone={tone} />;
}
