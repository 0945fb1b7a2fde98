import { useTranslation } from 'react-i18next';
import { ICON_BY_SOURCE } from '../../../constants/iconMaps';
import { useSourceStartText } from '../useSourceStartText';
import { InfoBar } from './InfoBar';

/** The start that the lead times count from. */
export function EventStartBar({ source }) {
  const { t } = useTranslation();
  const time = useSourceStartText(source);
  return (
    <InfoBar icon={ICON_BY_SOURCE[source.source]}>
      {t(source.source === 'reminder' ? 'editor.source.due' : 'editor.source.starts', { time })}
    </InfoBar>
  );
}
