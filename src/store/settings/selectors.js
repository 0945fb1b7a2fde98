export const selectSettings = state => state.settings;
export const selectDefaultSoundId = state => state.settings.defaultSoundId;
export const selectIsOnboardingDone = state => state.settings.onboardingDone;
export const selectImportTimings = state => state.settings.importTimings;
