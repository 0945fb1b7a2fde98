// The Editor and the Settings screens share these hooks, because shared components have no store.
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { previewRequested, previewStopRequested, soundImportRequested } from './actions';
import {
  selectImportedSounds,
  selectPreview,
  selectSoundImportStatus,
  selectSystemSounds,
} from '../sounds/selectors';

/** A sound id of null is the default sound. The preview ends when the component unmounts. */
export function useSoundPreview() {
  const store = useStore();
  const preview = useSelector(selectPreview);

  const stopPreview = useCallback(() => {
    store.dispatch(previewStopRequested());
  }, [store]);
  useEffect(() => stopPreview, [stopPreview]);

  const togglePreview = useCallback(
    soundId => {
      const isPlaying = selectPreview(store.getState())?.soundId === soundId;
      store.dispatch(isPlaying ? previewStopRequested() : previewRequested(soundId));
    },
    [store],
  );

  return { isPlaying: soundId => preview?.soundId === soundId, stopPreview, togglePreview };
}

/** `onImported` receives the id of the new sound. */
export function useSoundImport(onImported) {
  const dispatch = useDispatch();
  const status = useSelector(selectSoundImportStatus);
  const [errorCode, setErrorCode] = useState(null);

  async function startImport() {
    setErrorCode(null);
    const { error, soundId } = await dispatch(soundImportRequested());
    setErrorCode(error);
    if (soundId) {
      onImported(soundId);
    }
  }

  return {
    errorCode,
    isBusy: status !== 'idle',
    isCopying: status === 'copying',
    clearError: () => setErrorCode(null),
    startImport,
  };
}

/** Returns the props of a SoundPicker. An imported file is selected at once. */
export function useSoundPicker(onSelect) {
  return {
    systemSounds: useSelector(selectSystemSounds),
    importedSounds: useSelector(selectImportedSounds),
    preview: useSoundPreview(),
    soundImport: useSoundImport(onSelect),
    onSelect,
  };
}
