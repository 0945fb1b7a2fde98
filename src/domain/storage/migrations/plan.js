import { encodeEntry, getRecordKey } from '../encoding';

const getKey = ({ kind, id }) => getRecordKey(kind, id);

/**
 * The order of `writes` makes every prefix safe. New keys come first, so no input is replaced or
 * removed before all outputs derived from it are stored. A stored record that is not an input wins
 * over an output with its key, so a repeated run overwrites nothing.
 */
function planMigration(storedRecords, { toVersion, isValidInput, migrate }) {
  const inputs = storedRecords.filter(
    stored => stored.schemaVersion === toVersion - 1 && isValidInput(stored),
  );
  if (inputs.length === 0) {
    return { storedRecords, writes: [] };
  }
  const outputs = migrate(inputs).map(output => ({ ...output, schemaVersion: toVersion }));
  const storedKeys = new Set(storedRecords.map(getKey));
  const inputKeys = new Set(inputs.map(getKey));
  const outputKeys = new Set(outputs.map(getKey));

  const additions = outputs.filter(output => !storedKeys.has(getKey(output)));
  const replacements = outputs.filter(output => inputKeys.has(getKey(output)));
  const removedKeys = [...inputKeys].filter(key => !outputKeys.has(key));
  const untouchedRecords = storedRecords.filter(stored => !inputKeys.has(getKey(stored)));
  return {
    storedRecords: [...untouchedRecords, ...replacements, ...additions],
    writes: [
      ...additions.map(encodeEntry),
      ...replacements.map(encodeEntry),
      ...removedKeys.map(key => [key, null]),
    ],
  };
}

/**
 * Returns `storedRecords` as they are after all `migrations`, and the `writes` that make storage
 * equal to them, in execution order. A write is `[key, value]`; a null value removes the key.
 */
export function planMigrations(storedRecords, migrations) {
  return migrations.reduce(
    (previousPlan, migration) => {
      const plan = planMigration(previousPlan.storedRecords, migration);
      return { ...plan, writes: [...previousPlan.writes, ...plan.writes] };
    },
    { storedRecords, writes: [] },
  );
}
