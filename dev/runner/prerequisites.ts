import { existsSync } from 'node:fs';

import getPort from 'get-port';

import { DATABASE_URL, queryDatabase } from '../servers/postgres';
import { SERVER_COMMAND } from '../servers/server-process';

function checkServerPackages(): string | null {
  return existsSync(SERVER_COMMAND)
    ? null
    : "The server's packages are not installed. Run: npm run install:server";
}

async function checkPostgres(): Promise<string | null> {
  if (!URL.canParse(DATABASE_URL)) {
    return 'DATABASE_URL is not a URL. Write it as postgresql://user:password@host:5432/postgres';
  }
  const { host, username } = new URL(DATABASE_URL);
  try {
    const [role] = await queryDatabase<{ allowed: boolean }>(
      DATABASE_URL,
      'SELECT rolcreatedb OR rolsuper AS allowed FROM pg_roles WHERE rolname = current_user',
    );
    return role?.allowed
      ? null
      : `The PostgreSQL role ${username} cannot create databases. Grant it CREATEDB, or set DATABASE_URL to a role that can.`;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return `Cannot use PostgreSQL at ${host} (${message || code}). Start it, or set DATABASE_URL to postgresql://user:password@host:5432/postgres`;
  }
}

async function checkPort(service: string, port: number): Promise<string | null> {
  return (await getPort({ port })) === port
    ? null
    : `Port ${port}, which ${service} needs, is in use. Stop the program that listens on it (lsof -i :${port} names it).`;
}

/** Returns one line for each missing prerequisite, saying what to do. */
export async function findMissingPrerequisites(
  portsByService: Readonly<Record<string, number>> = {},
): Promise<string[]> {
  const problems = await Promise.all([
    checkServerPackages(),
    checkPostgres(),
    ...Object.entries(portsByService).map(([service, port]) => checkPort(service, port)),
  ]);
  return problems.filter((problem) => problem !== null);
}
