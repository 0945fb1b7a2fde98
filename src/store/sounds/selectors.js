import { createSelector } from '@reduxjs/toolkit';
import { DEFAULT_SOUND_ID, SYSTEM_SOUNDS } from '../../constants/systemSounds';
import { isFinished, removeDuplicates } from '../../domain/alarms/record';
import { i18n } from '../../localization/i18n';
import { selectAllAlarms } from '../alarms/selectors';
import { selectDefaultSoundId } from '../settings/selectors';
import { soundEntities } from './slice';

export const {
  selectAll: selectSoundRecords,
  selectById: selectSoundRecordById,
  selectTotal: selectImportedSoundCount,
} = soundEntities.getSelectors(state => state.sounds);

export const selectMissingSoundIds = state => state.sounds.missingIds;
export const selectSoundImportStatus = state => state.sounds.importStatus;
export const selectSoundChoiceCount = state => state.sounds.choiceCount;
export const selectPreview = state => state.sounds.preview;

export const selectSystemSounds = createSelector([() => i18n.language], () =>
  SYSTEM_SOUNDS.map(sound => ({ ...sound, name: i18n.t(`sounds.tones.${sound.id}.name`) })),
);

/** The imported sounds, newest first. One without a file has `isMissing`. */
export const selectImportedSounds = createSelector(
  [selectSoundRecords, selectMissingSoundIds],
  (records, missingIds) => {
    const missingIdSet = new Set(missingIds);
    return records.map(record =>
      missingIdSet.has(record.id) ? { ...record, isMissing: true } : record,
    );
  },
);

/** The names of the system tones and the imported sounds, except that of `excludedId`. */
export const selectOtherSoundNames = (state, excludedId) =>
  [...selectSystemSounds(state), ...selectSoundRecords(state)]
    .filter(sound => sound.id !== excludedId)
    .map(sound => sound.name);

const selectPlayableSoundsById = createSelector(
  [selectSystemSounds, selectImportedSounds],
  (systemSounds, importedSounds) =>
    new Map(
      [...systemSounds, ...importedSounds]
        .filter(sound => !sound.isMissing)
        .map(sound => [sound.id, sound]),
    ),
);

/** Returns undefined for null, for the id of a deleted sound and for a sound without a file. */
export const selectPlayableSound = (state, soundId) => selectPlayableSoundsById(state).get(soundId);

export const selectDefaultSound = state =>
  selectPlayableSound(state, selectDefaultSoundId(state)) ??
  selectPlayableSound(state, DEFAULT_SOUND_ID);

/** Counts the rows that can still ring with the sound, by their own choice or as the default. */
export function selectSoundAlarmCount(state, soundId) {
  const isDefault = selectDefaultSoundId(state) === soundId;
  const usesSound = alarm =>
    alarm.soundId === soundId || (isDefault && !selectPlayableSound(state, alarm.soundId));
  const alarms = selectAllAlarms(state).filter(alarm => !isFinished(alarm) && usesSound(alarm));
  return removeDuplicates(alarms).length;
}

export const selectDefaultSoundName = state => selectDefaultSound(state).name;

/** Returns a function from an alarm's `soundId` to the `{ kind, fileName }` that the alarm plays. */
export const selectSoundResolver = createSelector(
  [selectPlayableSoundsById, selectDefaultSound],
  (soundsById, defaultSound) => soundId => {
    const { kind, fileUri } = soundsById.get(soundId) ?? defaultSound;
    return { kind, fileName: fileUri };
  },
);
