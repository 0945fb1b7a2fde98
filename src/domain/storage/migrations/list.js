import { inferEventFields } from '../../alarms/record';
import { isFormat1Record } from './format1';
import { detachConflictingAlarms } from './format1Conflicts';

/**
 * @typedef {object} Migration
 * @property {number} toVersion
 * @property {(storedRecord: StoredRecord) => boolean} isValidInput Whether a record of the previous
 *   version is intact. Any other record stays untouched and is reported as damaged.
 * @property {(storedRecords: StoredRecord[]) => StoredRecord[]} migrate Receives the intact records
 *   of the previous version and returns their replacements as `{ kind, id, record }`, of any kinds.
 *   An input whose key it does not return is removed. After an interruption it runs again on the
 *   inputs that remain, so an output must not depend on the clock or on a random value, and must
 *   precede the replacement of any other input that it depends on.
 */

/** The event records are then recovered from the alarms, and the first sync stores them. */
function addEventFields(storedRecords) {
  const alarms = storedRecords.filter(({ kind }) => kind === 'alarm').map(({ record }) => record);
  return [
    ...detachConflictingAlarms(alarms).map(alarm => ({
      kind: 'alarm',
      id: alarm.id,
      record: { ...alarm, ...inferEventFields(alarm) },
    })),
    ...storedRecords.filter(({ kind }) => kind !== 'alarm'),
  ];
}

/** @type {Migration[]} In ascending order of `toVersion`. */
export const MIGRATIONS = [
  { toVersion: 2, isValidInput: isFormat1Record, migrate: addEventFields },
];

export const SCHEMA_VERSION = MIGRATIONS[MIGRATIONS.length - 1].toVersion;
