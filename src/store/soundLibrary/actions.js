import { createAction } from '@reduxjs/toolkit';
import { createRequest } from '../core/requests';

/** Resolves to `{ error, soundId }`. `soundId` is null when the user cancels the picker. */
export const soundImportRequested = createRequest('sounds/importRequested');
/** Payload: `{ id, name }`. */
export const soundRenameRequested = createRequest('sounds/renameRequested');
/** Payload: the sound id. */
export const soundDeleteRequested = createRequest('sounds/deleteRequested');
/** Payload: the sound id. */
export const defaultSoundChangeRequested = createRequest('sounds/defaultChangeRequested');

/** Payload: the record of a sound whose file is already stored. */
export const soundSaveRequested = createRequest('sounds/saveRequested');
/** Payload: the ids of all imported sounds that have no file. */
export const missingSoundsUpdateRequested = createRequest('sounds/missingUpdateRequested');

/** Payload: the sound id, or null for the default sound. */
export const previewRequested = createAction('sounds/previewRequested');
export const previewStopRequested = createAction('sounds/previewStopRequested');
