import { faMusic } from '@fortawesome/free-solid-svg-icons/faMusic';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSelector } from 'react-redux';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { PlayingBars } from '../../../components/sounds/PlayingBars';
import { SoundPicker } from '../../../components/sounds/SoundPicker';
import { useSoundPicker, useSoundPreview } from '../../../store/soundLibrary/hooks';
import { selectDefaultSoundName, selectPlayableSound } from '../../../store/sounds/selectors';

/** Mounts with the sheet, so that closing the sheet ends its preview and clears its error. */
function AlarmSoundPicker({ onSelect, ...pickerProps }) {
  return <SoundPicker {...useSoundPicker(onSelect)} {...pickerProps} />;
}

/** A `soundId` of null is the default sound, and so is the id of a deleted or missing one. */
export function SoundField({ soundId, onChange }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sound = useSelector(state => selectPlayableSound(state, soundId));
  const defaultSoundName = useSelector(selectDefaultSoundName);
  const preview = useSoundPreview();
  const selectedId = sound?.id ?? null;
  const isPlaying = preview.isPlaying(selectedId);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function selectSound(id) {
    setIsSheetVisible(false);
    onChange(id);
  }

  return (
    <View>
      <ListRow
        icon={faMusic}
        title={t('sounds.field.title')}
        value={sound?.name ?? t('sounds.defaultWithName', { name: defaultSoundName })}
        onPress={openSheet}
      />
      <View className="flex-row items-center gap-3 pb-3.5 pl-12">
        <Button
          label={t(isPlaying ? 'sounds.field.stopPreview' : 'sounds.field.preview')}
          icon={isPlaying ? faStop : faPlay}
          variant={isPlaying ? 'primary' : 'secondary'}
          size="small"
          className="shrink"
          onPress={() => preview.togglePreview(selectedId)}
        />
        {isPlaying && <PlayingBars />}
      </View>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('sounds.field.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <AlarmSoundPicker
          selectedId={selectedId}
          defaultSoundName={defaultSoundName}
          onSelect={selectSound}
        />
      </BottomSheet>
    </View>
  );
}
