import { decodeEntry, encodeEntry } from '../encoding';
import { planMigrations } from './plan';

/** Derives one `group` from several items, drops the hidden items and rewrites the others. */
function extractGroups(storedRecords) {
  const groupIds = new Set(storedRecords.map(({ record }) => record.groupId));
  const groups = [...groupIds].map(id => {
    const itemCount = storedRecords.filter(({ record }) => record.groupId === id).length;
    return { kind: 'group', id, record: { itemCount } };
  });
  const items = storedRecords
    .filter(({ record }) => !record.isHidden)
    .map(({ kind, id }) => ({ kind, id, record: {} }));
  return [...items, ...groups];
}

const addColor = storedRecords =>
  storedRecords.map(stored => ({ ...stored, record: { ...stored.record, color: 'red' } }));

const TO_VERSION_2 = {
  toVersion: 2,
  isValidInput: ({ record }) => 'groupId' in record,
  migrate: extractGroups,
};
const TO_VERSION_3 = { toVersion: 3, isValidInput: () => true, migrate: addColor };

const createItem = (id, record) => encodeEntry({ kind: 'item', id, schemaVersion: 1, record });

const ENTRIES = [
  createItem('1', { groupId: 'a', isHidden: true }),
  createItem('2', { groupId: 'a' }),
  createItem('3', { groupId: 'a' }),
  createItem('4', { groupId: 'b', isHidden: true }),
];

const VERSION_2_VALUES = {
  'item:2': { schemaVersion: 2 },
  'item:3': { schemaVersion: 2 },
  'group:a': { schemaVersion: 2, itemCount: 3 },
  'group:b': { schemaVersion: 2, itemCount: 1 },
};

const VERSION_3_VALUES = Object.fromEntries(
  Object.entries(VERSION_2_VALUES).map(([key, value]) => [
    key,
    { ...value, schemaVersion: 3, color: 'red' },
  ]),
);

const planEntries = (entries, migrations) => planMigrations(entries.map(decodeEntry), migrations);

function runMigrations(entries, migrations, writeCount = Infinity) {
  const writes = planEntries(entries, migrations).writes.slice(0, writeCount);
  return [...new Map([...entries, ...writes])].filter(([, value]) => value !== null);
}

const parseValues = entries =>
  Object.fromEntries(entries.map(([key, value]) => [key, JSON.parse(value)]));

test('a migration adds, replaces and removes records', () => {
  expect(parseValues(runMigrations(ENTRIES, [TO_VERSION_2]))).toEqual(VERSION_2_VALUES);
});

test('a completed migration writes nothing', () => {
  const entries = runMigrations(ENTRIES, [TO_VERSION_2]);
  expect(planEntries(entries, [TO_VERSION_2]).writes).toEqual([]);
});

test('a damaged input stays untouched', () => {
  const entries = [createItem('1', {})];
  expect(runMigrations(entries, [TO_VERSION_2])).toEqual(entries);
});

test('a repeated migration keeps a record that changed after it was derived', () => {
  const changedGroup = ['group:a', '{"schemaVersion":2,"itemCount":9}'];
  expect(runMigrations([...ENTRIES, changedGroup], [TO_VERSION_2])).toContainEqual(changedGroup);
});

describe('two migrations', () => {
  const migrations = [TO_VERSION_2, TO_VERSION_3];
  const { writes } = planEntries(ENTRIES, migrations);

  describe.each([...Array(writes.length + 1).keys()])('interrupted after %i writes', writeCount => {
    const entries = runMigrations(ENTRIES, migrations, writeCount);

    test('load the same records', () => {
      const { storedRecords } = planEntries(entries, migrations);
      expect(parseValues(storedRecords.map(encodeEntry))).toEqual(VERSION_3_VALUES);
    });

    test('store the same records when they resume', () => {
      expect(parseValues(runMigrations(entries, migrations))).toEqual(VERSION_3_VALUES);
    });
  });
});
