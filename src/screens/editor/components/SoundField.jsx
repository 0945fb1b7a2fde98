import { faMusic } from '@fortawesome/free-solid-svg-icons/faMusic';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { PlayingBars } from '../../../components/sounds/PlayingBars';
import { SoundPicker } from '../../../components/sounds/SoundPicker';
import { useHasRoomForIcons } from '../../../hooks/useHasRoomForIcons';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useSoundPicker, useSoundPreview } from '../../../store/soundLibrary/hooks';
import { selectDefaultSoundName, selectPlayableSound } from '../../../store/sounds/selectors';
import { useSheet } from '../useSheet';

/** Mounts with the sheet, so that closing the sheet ends its preview and clears its error. */
function AlarmSoundPicker({ onSelect, ...pickerProps }) {
  return <SoundPicker {...useSoundPicker(onSelect)} {...pickerProps} />;
}

/** A `soundId` of null is the default sound, and so is the id of a deleted or missing one. */
export function SoundField({ soundId, onChange }) {
  const { t } = useTranslation();
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const isCompact = useIsCompactLayout();
  const indentClass = useHasRoomForIcons() ? 'ms-12' : '';
  const sound = useSelector(state => selectPlayableSound(state, soundId));
  const defaultSoundName = useSelector(selectDefaultSoundName);
  const preview = useSoundPreview();
  const selectedId = sound?.id ?? null;
  const name = sound?.name ?? t('sounds.defaultWithName', { name: defaultSoundName });
  const isPlaying = preview.isPlaying(selectedId);

  function selectSound(id) {
    closeSheet();
    onChange(id);
  }

  return (
    <View className={isCompact ? '' : 'flex-row items-center gap-3'}>
      <View className={isCompact ? '' : 'flex-1'}>
        <ListRow
          icon={faMusic}
          title={name}
          accessibilityLabel={t('editor.sound', { name })}
          trailing={isPlaying ? <PlayingBars /> : null}
          onPress={openSheet}
        />
      </View>
      <Button
        label={t(isPlaying ? 'sounds.field.stopPreview' : 'sounds.field.preview')}
        icon={isPlaying ? faStop : faPlay}
        variant={isPlaying ? 'primary' : 'secondary'}
        size="small"
        className={isCompact ? `mb-3.5 self-start ${indentClass}` : ''}
        onPress={() => preview.togglePreview(selectedId)}
      />
      <BottomSheet title={t('sounds.field.title')} {...sheetProps}>
        <AlarmSoundPicker
          selectedId={selectedId}
          defaultSoundName={defaultSoundName}
          onSelect={selectSound}
        />
      </BottomSheet>
    </View>
  );
}
