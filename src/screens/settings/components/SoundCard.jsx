import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { IconButton } from '../../../components/IconButton';
import { PreviewButton } from '../../../components/sounds/PreviewButton';
import { SoundSummary } from '../../../components/sounds/SoundSummary';
import { formatSoundDuration } from '../../../utils/soundFormat';

function SoundStatus({ sound, isDefault, onSetDefault }) {
  const { t } = useTranslation();
  if (sound.isMissing) {
    return <Badge label={t('sounds.missing')} icon={faTriangleExclamation} tone="warning" />;
  }
  if (isDefault) {
    return <Badge label={t('sounds.defaultSound.title')} icon={faBell} tone="primary" />;
  }
  return (
    <Button
      label={t('sounds.library.setDefault')}
      accessibilityLabel={t('sounds.library.setDefaultFor', { name: sound.name })}
      variant="neutral"
      size="small"
      onPress={() => onSetDefault(sound)}
    />
  );
}

export const SoundCard = memo(function SoundCardContent({
  sound,
  isDefault,
  isPlaying,
  onTogglePreview,
  onSetDefault,
  onRename,
  onDelete,
}) {
  const { t } = useTranslation();
  const { id, name, durationSec, isMissing } = sound;
  const detail = isMissing ? t('sounds.library.missingMessage') : formatSoundDuration(durationSec);

  return (
    <Card hasRows className="mb-3">
      <View className="flex-row items-center gap-3 py-3.5">
        <PreviewButton
          name={name}
          isPlaying={isPlaying}
          isDisabled={isMissing}
          onPress={() => onTogglePreview(id)}
        />
        <SoundSummary name={name} detail={detail} isPlaying={isPlaying} isEmphasized />
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center gap-3 py-2.5">
        <View className="max-w-full grow items-start">
          <SoundStatus sound={sound} isDefault={isDefault} onSetDefault={onSetDefault} />
        </View>
        <IconButton
          icon={faPen}
          variant="neutral"
          size="small"
          accessibilityLabel={t('sounds.library.rename', { name })}
          onPress={() => onRename(sound)}
        />
        <IconButton
          icon={faTrash}
          variant="neutral"
          size="small"
          accessibilityLabel={t('sounds.library.delete', { name })}
          onPress={() => onDelete(sound)}
        />
      </View>
    </Card>
  );
});
