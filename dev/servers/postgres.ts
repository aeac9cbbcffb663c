import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

/** A PostgreSQL role that may create databases. */
export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://postgres:postgres@localhost:5432/postgres';

/** Does not throw on a malformed `DATABASE_URL`, which the prerequisite check explains. */
export function getDatabaseUrl(name: string): string {
  return DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** Runs one statement on a connection of its own. */
export async function queryDatabase<Row extends pg.QueryResultRow>(
  url: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Returns false, and changes nothing, if the database exists. */
export async function createDatabase(name: string): Promise<boolean> {
  const rows = await queryDatabase(DATABASE_URL, 'SELECT 1 FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rows.length > 0) {
    return false;
  }
  await queryDatabase(DATABASE_URL, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  return true;
}

export async function dropDatabase(name: string): Promise<void> {
  const sql = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`;
  await queryDatabase(DATABASE_URL, sql);
}
