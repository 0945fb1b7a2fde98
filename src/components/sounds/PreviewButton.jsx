import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';

export function PreviewButton({ name, isPlaying, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isPlaying ? faStop : faPlay}
      variant={isPlaying ? 'solid' : 'primary'}
      accessibilityLabel={t(isPlaying ? 'sounds.stopPreview' : 'sounds.preview', { name })}
      {...buttonProps}
    />
  );
}
