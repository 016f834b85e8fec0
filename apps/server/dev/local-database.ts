import { existsSync } from 'node:fs';
import pg from 'pg';
import { hasErrorCode } from '../src/infrastructure/error-code.ts';

const DUPLICATE_DATABASE = '42P04';
const ENV_FILE = new URL('../../../.env', import.meta.url);

// The test runners have no option that reads this file.
if (existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

export const localDatabaseUrl = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/rental';

/** Returns the URL of another database on the server that `DATABASE_URL` names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(localDatabaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runAdminQuery<Row extends object>(statement: string, values: string[] = []): Promise<Row[]> {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres'), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    const reason = hasErrorCode(error, 'ECONNREFUSED') ? 'connection refused' : String(error);
    const { host } = new URL(localDatabaseUrl);
    throw new Error(`Cannot connect to PostgreSQL at ${host} (${reason}). Start it, or set DATABASE_URL.`);
  }
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseName: string, templateName = 'template0'): Promise<void> {
  const [database, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  try {
    await runAdminQuery(`CREATE DATABASE ${database} TEMPLATE ${template} ENCODING 'UTF8'`);
  } catch (error) {
    if (!hasErrorCode(error, DUPLICATE_DATABASE)) {
      throw error;
    }
  }
}

export async function dropDatabasesWithPrefix(prefix: string): Promise<void> {
  const query = 'SELECT datname FROM pg_database WHERE starts_with(datname, $1)';
  for (const { datname } of await runAdminQuery<{ datname: string }>(query, [prefix])) {
    await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(datname)} WITH (FORCE)`);
  }
}
