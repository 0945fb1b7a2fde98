// The Editor and the Settings screens share these hooks, because shared components have no store.
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { previewRequested, previewStopRequested, soundImportRequested } from './actions';
import {
  selectImportedSounds,
  selectPreview,
  selectSoundChoiceCount,
  selectSoundImportStatus,
  selectSystemSounds,
} from '../sounds/selectors';
import { soundChosen } from '../sounds/slice';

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

/** Calls `onImported(soundId, isSuperseded)`. A sound chosen during the import supersedes it. */
export function useSoundImport(onImported) {
  const store = useStore();
  const status = useSelector(selectSoundImportStatus);
  const [errorCode, setErrorCode] = useState(null);

  async function startImport() {
    setErrorCode(null);
    const choiceCount = selectSoundChoiceCount(store.getState());
    const { error, soundId } = await store.dispatch(soundImportRequested());
    setErrorCode(error);
    if (soundId) {
      onImported(soundId, selectSoundChoiceCount(store.getState()) !== choiceCount);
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

/** Returns the props of a SoundPicker. An imported file is selected, unless a later choice was made. */
export function useSoundPicker(onSelect) {
  const dispatch = useDispatch();
  return {
    systemSounds: useSelector(selectSystemSounds),
    importedSounds: useSelector(selectImportedSounds),
    preview: useSoundPreview(),
    soundImport: useSoundImport((soundId, isSuperseded) => {
      if (!isSuperseded) {
        onSelect(soundId);
      }
    }),
    onSelect(soundId) {
      dispatch(soundChosen());
      onSelect(soundId);
    },
  };
}
