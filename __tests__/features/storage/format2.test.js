import { parseEntries, serializeRecord } from '../../../src/domain/storage/entries';
import { SCHEMAS } from '../../../src/domain/storage/schema';
import storedValues from '../../fixtures/storage-format-2.json';
import { toStorageEntries } from '../../support/storageFixtures';

const getValues = kind =>
  Object.entries(storedValues)
    .filter(([key]) => key.startsWith(`${kind}:`))
    .map(([, value]) => value);

test('every record of format 2 is readable and needs no migration', () => {
  expect(parseEntries(toStorageEntries(storedValues))).toMatchObject({
    unreadableRecords: [],
    migrationWrites: [],
  });
});

describe.each(Object.entries(SCHEMAS))('the kind %s', (kind, { listName, fields }) => {
  test('has exactly the fields of its schema in the format 2 fixture', () => {
    const fixtureFields = new Set(getValues(kind).flatMap(value => Object.keys(value)));
    expect([...fixtureFields].sort()).toEqual(['schemaVersion', ...Object.keys(fields)].sort());
  });

  test('keeps its stored values through a load and a write', () => {
    const records = [parseEntries(toStorageEntries(storedValues))[listName]].flat();
    const values = records.map(record => JSON.parse(serializeRecord(kind, record)[1]));
    expect(values).toMatchObject(getValues(kind));
  });
});
