import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';
import { SectionHeading } from '../../../components/SectionHeading';
import { defaultSoundChangeRequested } from '../../../store/soundLibrary/actions';
import { useSoundPreview } from '../../../store/soundLibrary/hooks';
import { selectDefaultSound } from '../../../store/sounds/selectors';
import { useRequest } from '../../../store/notices/useRequest';
import { DeleteSoundDialog } from './DeleteSoundDialog';
import { RenameSoundDialog } from './RenameSoundDialog';
import { SoundCard } from './SoundCard';

const INITIAL_CARD_COUNT = 6;

/** `listRef` receives the FlatList. */
export function SoundCardList({ sounds, listRef }) {
  const { t } = useTranslation();
  const { sendRequest } = useRequest();
  const defaultSound = useSelector(selectDefaultSound);
  const { isPlaying, stopPreview, togglePreview } = useSoundPreview();
  const [soundToRename, setSoundToRename] = useState(null);
  const [soundToDelete, setSoundToDelete] = useState(null);

  const setDefaultSound = useCallback(
    ({ id, name }) =>
      sendRequest(defaultSoundChangeRequested(id), {
        key: 'sounds.library.defaultChanged',
        values: { name },
      }),
    [sendRequest],
  );

  const confirmDeletion = useCallback(
    sound => {
      stopPreview();
      setSoundToDelete(sound);
    },
    [stopPreview],
  );

  return (
    <>
      <FlatList
        ref={listRef}
        data={sounds}
        initialNumToRender={INITIAL_CARD_COUNT}
        windowSize={5}
        contentContainerClassName="px-5 pt-1"
        ListHeaderComponent={
          <SectionHeading isFirst title={t('sounds.library.count', { count: sounds.length })} />
        }
        renderItem={({ item: sound }) => (
          <SoundCard
            sound={sound}
            isDefault={sound.id === defaultSound.id}
            isPlaying={isPlaying(sound.id)}
            onTogglePreview={togglePreview}
            onSetDefault={setDefaultSound}
            onRename={setSoundToRename}
            onDelete={confirmDeletion}
          />
        )}
      />
      {soundToRename && (
        <RenameSoundDialog sound={soundToRename} onClose={() => setSoundToRename(null)} />
      )}
      {soundToDelete && (
        <DeleteSoundDialog sound={soundToDelete} onClose={() => setSoundToDelete(null)} />
      )}
    </>
  );
}
