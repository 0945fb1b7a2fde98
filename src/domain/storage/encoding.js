// The part of the storage format that all versions share: one key `<kind>:<id>` per record, whose
// value is the record's JSON with a `schemaVersion`.

/**
 * @typedef {object} StoredRecord
 * @property {string} kind
 * @property {string} id
 * @property {number} [schemaVersion] Absent when the value is not a JSON object that has one.
 * @property {object} record The value without `schemaVersion`.
 */

export function getRecordKey(kind, id) {
  return `${kind}:${id}`;
}

/** Returns the `[key, value]` entry of a StoredRecord. */
export function encodeEntry({ kind, id, schemaVersion, record }) {
  return [getRecordKey(kind, id), JSON.stringify({ schemaVersion, ...record })];
}

function parseJsonObject(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

/** Returns the StoredRecord of a `[key, value]` entry, without validating it. */
export function decodeEntry([key, value]) {
  const [kind] = key.split(':', 1);
  const { schemaVersion, ...record } = parseJsonObject(value);
  return { kind, id: key.slice(kind.length + 1), schemaVersion, record };
}
