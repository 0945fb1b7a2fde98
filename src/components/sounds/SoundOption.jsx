import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { PressableSurface } from '../PressableSurface';
import { PreviewButton } from './PreviewButton';
import { SoundSummary } from './SoundSummary';

export function SoundOption({ name, detail, isSelected, isPlaying, onSelect, onTogglePreview }) {
  const { t } = useTranslation();
  const markClass = isSelected ? 'border-primary bg-primary' : 'border-text-muted';
  return (
    <View className="flex-row items-center gap-3">
      <PressableSurface
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={`${name}, ${isPlaying ? t('sounds.playing') : detail}`}
        onPress={onSelect}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2.5"
      >
        <View className="w-9 items-center">
          <View
            className={`h-6 w-6 items-center justify-center rounded-full border-2 ${markClass}`}
          >
            {isSelected && <Icon icon={faCheck} size={12} color="onPrimary" />}
          </View>
        </View>
        <SoundSummary name={name} detail={detail} isPlaying={isPlaying} isEmphasized={isSelected} />
      </PressableSurface>
      <PreviewButton name={name} size="small" isPlaying={isPlaying} onPress={onTogglePreview} />
    </View>
  );
}
