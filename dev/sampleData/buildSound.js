import { DAY_MS } from '../../src/constants/time';
import { toIsoString } from '../../src/utils/zonedTime';

const LATEST_CREATION_TIME = Date.parse('2026-01-01T12:00:00.000Z');
const BYTES_PER_SECOND = 16000;

let soundCount = 0;

/** Returns a complete sound record. The library lists these in the order of their creation here. */
export function buildSound({ durationSec = 12, ...fields } = {}) {
  soundCount += 1;
  const id = `50000000-0000-4000-8000-${String(soundCount).padStart(12, '0')}`;
  return {
    id,
    name: `Sound ${soundCount}`,
    fileUri: `${id}.mp3`,
    durationSec,
    sizeBytes: Math.round(durationSec * BYTES_PER_SECOND),
    kind: 'imported',
    createdAt: toIsoString(LATEST_CREATION_TIME - soundCount * DAY_MS),
    ...fields,
  };
}
