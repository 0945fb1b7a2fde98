import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ICON_BY_SOURCE } from '../../../constants/iconMaps';
import { useSourceStartText } from '../useSourceStartText';

/** The read-only event or reminder behind an alarm. Detaching takes effect on Save. */
export function SourceCard({ source, isDetached, onChangeDetached }) {
  const { t } = useTranslation();
  const { title } = source.content;
  const startText = useSourceStartText(source);
  const subtitle = isDetached
    ? t('editor.source.detached')
    : `${t(`editor.source.${source.source}`)} · ${startText}`;

  return (
    <Card hasRows>
      <ListRow
        icon={isDetached ? faLinkSlash : ICON_BY_SOURCE[source.source]}
        tone="neutral"
        title={title}
        subtitle={subtitle}
        accessibilityLabel={t('editor.source.summary', { title, details: subtitle })}
      />
      <Button
        label={isDetached ? t('editor.source.undoDetach') : t('editor.source.detach')}
        icon={isDetached ? faRotateLeft : faLinkSlash}
        variant="neutral"
        size="medium"
        className="mb-3.5"
        onPress={() => onChangeDetached(!isDetached)}
      />
    </Card>
  );
}
