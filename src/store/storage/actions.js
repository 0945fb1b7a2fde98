import { createRequest } from '../core/requests';

export const loadRetryRequested = createRequest('storage/loadRetryRequested');
export const damagedRecordsDiscardRequested = createRequest(
  'storage/damagedRecordsDiscardRequested',
);
