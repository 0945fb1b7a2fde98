import { createRequest } from '../core/requests';

export const onboardingCompleted = createRequest('settings/onboardingCompleted');
export const settingsUpdateRequested = createRequest('settings/updateRequested');
