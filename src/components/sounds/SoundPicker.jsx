import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { formatSoundDuration } from '../../utils/soundFormat';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SectionHeading } from '../SectionHeading';
import { SoundImportError } from './SoundImportError';
import { SoundOption } from './SoundOption';

/**
 * Lists the imported sounds and the system tones. With `defaultSoundName`, the first option is the
 * default sound, whose id is null. `useSoundPicker` supplies the other props.
 */
export function SoundPicker({
  selectedId,
  defaultSoundName,
  systemSounds,
  importedSounds,
  preview,
  soundImport,
  onSelect,
}) {
  const { t } = useTranslation();
  const palette = usePalette();

  const renderOption = ({ id, name }, detail) => (
    <SoundOption
      key={id}
      name={name}
      detail={detail}
      isSelected={id === selectedId}
      isPlaying={preview.isPlaying(id)}
      onSelect={() => {
        soundImport.clearError();
        onSelect(id);
      }}
      onTogglePreview={() => preview.togglePreview(id)}
    />
  );

  return (
    <View>
      {defaultSoundName ? (
        <RowGroup>
          {renderOption({ id: null, name: t('sounds.default') }, defaultSoundName)}
        </RowGroup>
      ) : null}

      <SectionHeading title={t('sounds.yourSounds')} />
      <SoundImportError errorCode={soundImport.errorCode} className="mb-2" />
      <RowGroup>
        <ListRow
          icon={faPlus}
          title={t(soundImport.isCopying ? 'sounds.adding' : 'sounds.add')}
          subtitle={t('sounds.limits')}
          trailing={
            soundImport.isCopying ? <ActivityIndicator aria-hidden color={palette.primary} /> : null
          }
          disabled={soundImport.isBusy}
          onPress={soundImport.startImport}
        />
        {importedSounds
          .filter(sound => !sound.isMissing)
          .map(sound => renderOption(sound, formatSoundDuration(sound.durationSec)))}
      </RowGroup>

      <SectionHeading title={t('sounds.systemTones')} />
      <RowGroup>
        {systemSounds.map(sound => renderOption(sound, t(`sounds.tones.${sound.id}.description`)))}
      </RowGroup>
    </View>
  );
}
