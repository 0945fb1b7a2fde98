export const selectSettings = state => state.settings;
export const selectDefaultSoundId = state => state.settings.defaultSoundId;
export const selectIsOnboardingDone = state => state.settings.onboardingDone;
