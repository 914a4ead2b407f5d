import { getTableName } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { createTestDevice } from '../../test/testDevice';
import * as schema from './schema';

const TABLES = Object.values(schema).map(getTableConfig);

/** Returns the rows as a set of arrays, so that their order does not matter. */
async function queryMigratedDatabase(query, ...parameters) {
  const { client } = await createTestDevice();
  return new Set(client.exec(query, parameters)[0]?.values);
}

test('migrates to the tables of schema.ts', async () => {
  const tables = await queryMigratedDatabase(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name != '__drizzle_migrations'",
  );

  expect(tables).toEqual(new Set(TABLES.map((table) => [table.name])));
});

test('creates the sample tables WITHOUT ROWID', async () => {
  const tables = await queryMigratedDatabase('SELECT name FROM pragma_table_list WHERE wr');

  expect(tables).toEqual(new Set([['hr_samples'], ['location_samples']]));
});

describe.each(TABLES)('table $name', ({ name, columns, foreignKeys, indexes, primaryKeys }) => {
  test('has the columns of schema.ts', async () => {
    const expectedColumns = columns.map((column) => [
      column.name,
      column.getSQLType(),
      Number(column.notNull),
    ]);

    const query = 'SELECT name, lower(type), "notnull" FROM pragma_table_info(?)';

    expect(await queryMigratedDatabase(query, name)).toEqual(new Set(expectedColumns));
  });

  test('has the primary key of schema.ts', async () => {
    const keyColumns = primaryKeys[0]?.columns ?? columns.filter((column) => column.primary);
    const expectedKey = keyColumns.map((column, columnIndex) => [column.name, columnIndex + 1]);

    const query = 'SELECT name, pk FROM pragma_table_info(?) WHERE pk';

    expect(await queryMigratedDatabase(query, name)).toEqual(new Set(expectedKey));
  });

  test('has the foreign keys of schema.ts', async () => {
    const expectedKeys = foreignKeys.map(({ reference, onDelete }) => [
      reference().columns[0].name,
      getTableName(reference().foreignTable),
      reference().foreignColumns[0].name,
      onDelete,
    ]);

    const query = 'SELECT "from", "table", "to", lower(on_delete) FROM pragma_foreign_key_list(?)';

    expect(await queryMigratedDatabase(query, name)).toEqual(new Set(expectedKeys));
  });

  test('has the indexes of schema.ts', async () => {
    const expectedIndexes = [
      ...columns.filter((column) => column.isUnique).map((column) => [column.name, 1]),
      ...indexes.map(({ config }) => [
        config.columns.map((column) => column.name).join(),
        Number(config.unique),
      ]),
    ];

    const query = `
      SELECT (SELECT group_concat(name) FROM pragma_index_info(indexes.name)), "unique"
      FROM pragma_index_list(?) AS indexes WHERE origin != 'pk'`;

    expect(await queryMigratedDatabase(query, name)).toEqual(new Set(expectedIndexes));
  });
});
