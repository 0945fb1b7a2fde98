// Converts between storage entries and validated records of the current format.
import { decodeEntry, encodeEntry, getRecordKey } from './encoding';
import { MIGRATIONS, SCHEMA_VERSION } from './migrations/list';
import { planMigrations } from './migrations/plan';
import { createRecord, findInvalidField, SCHEMAS } from './schema';

const KINDS = Object.keys(SCHEMAS);

/** Returns the `[key, value]` entry of a record. Throws if a later load would reject it. */
export function serializeRecord(kind, fields) {
  const record = createRecord(kind, fields);
  const invalidField = findInvalidField(kind, record);
  if (invalidField) {
    throw new TypeError(`Invalid ${kind}.${invalidField}: ${String(record[invalidField])}`);
  }
  const id = SCHEMAS[kind].getId(record);
  return encodeEntry({ kind, id, schemaVersion: SCHEMA_VERSION, record });
}

function validateRecord({ kind, id, schemaVersion, record: fields }) {
  if (schemaVersion > SCHEMA_VERSION) {
    return { reason: 'newer' };
  }
  const record = createRecord(kind, fields);
  const isValid =
    schemaVersion === SCHEMA_VERSION &&
    !findInvalidField(kind, record) &&
    SCHEMAS[kind].getId(record) === id;
  return isValid ? { record } : { reason: 'damaged' };
}

/**
 * Migrates storage `entries` in memory. Returns the valid records under each kind's `listName`
 * (`settings` is one record or null), the `unreadableRecords`, and the `migrationWrites` that must
 * precede any other write. Ignores the keys of other kinds.
 */
export function parseEntries(entries) {
  const decodedRecords = entries.filter(([key]) => key.includes(':')).map(decodeEntry);
  const { storedRecords, writes } = planMigrations(decodedRecords, MIGRATIONS);
  const lists = Object.fromEntries(KINDS.map(kind => [SCHEMAS[kind].listName, []]));
  const unreadableRecords = [];
  for (const storedRecord of storedRecords.filter(({ kind }) => KINDS.includes(kind))) {
    const { kind, id } = storedRecord;
    const { record, reason } = validateRecord(storedRecord);
    if (record) {
      lists[SCHEMAS[kind].listName].push(record);
    } else {
      unreadableRecords.push({ key: getRecordKey(kind, id), kind, id, reason });
    }
  }
  const settings = lists.settings[0] ?? null;
  return { ...lists, settings, unreadableRecords, migrationWrites: writes };
}
