import type { SqlConnection } from '@waxwing/client';

async function selectStrings(
  connection: SqlConnection,
  sql: string,
  ...parameters: string[]
): Promise<string[]> {
  const rows = await connection.execute(sql, parameters);
  return rows.map((row) => String(Object.values(row)[0]));
}

async function dumpRows(
  connection: SqlConnection,
  table: string,
  hasRowId: boolean,
): Promise<string[]> {
  const names = await selectStrings(connection, 'SELECT name FROM pragma_table_info(?)', table);
  const columns = [...(hasRowId ? ['rowid'] : []), ...names.map((name) => `"${name}"`)];
  const values = columns.map((column) => `quote(${column})`).join(` || ',' || `);
  const rows = await selectStrings(connection, `SELECT '(' || ${values} || ')' FROM "${table}"`);
  return rows.length === 0
    ? []
    : [`REPLACE INTO "${table}" (${columns.join(',')}) VALUES ${rows.join(',')}`];
}

/**
 * Returns the statements that rebuild the database in an empty one. FTS5 indexes are copied as
 * their shadow tables, and triggers are created last so that no copied row fires them.
 */
export async function dumpDatabase(connection: SqlConnection): Promise<string[]> {
  const statements = await selectStrings(
    connection,
    `SELECT sql FROM sqlite_schema JOIN pragma_table_list AS list USING (name)
     WHERE list.type IN ('table', 'virtual') AND name NOT LIKE 'sqlite_%'`,
  );
  const tables = await connection.execute(
    `SELECT name, wr FROM pragma_table_list
     WHERE schema = 'main' AND type IN ('table', 'shadow') AND name <> 'sqlite_schema'
     ORDER BY name = 'sqlite_sequence'`,
  );
  for (const { name, wr: isWithoutRowId } of tables) {
    statements.push(`DELETE FROM "${name}"`);
    statements.push(...(await dumpRows(connection, String(name), !isWithoutRowId)));
  }
  const otherObjects = await selectStrings(
    connection,
    `SELECT sql FROM sqlite_schema WHERE type <> 'table' AND sql IS NOT NULL`,
  );
  const [version] = await selectStrings(connection, 'PRAGMA user_version');
  return [
    'PRAGMA foreign_keys = OFF',
    'BEGIN',
    ...statements,
    ...otherObjects,
    `PRAGMA user_version = ${version}`,
    'COMMIT',
  ];
}
