import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { getTestServer } from '@rental/server/testing/test-server';

export const PROJECT_DIRECTORY = join(__dirname, '../..');

export async function queryRows(statement: string, values: unknown[] = []) {
  return (await getTestServer().context.pool.query(statement, values)).rows;
}

/** Returns the records in a phone's SQLite database by `collection/id`. */
export async function readPhoneRecords(phone) {
  const rows = await phone.localDatabase.query('SELECT collection, id, data FROM record');
  return Object.fromEntries(rows.map(({ collection, id, data }) => [`${collection}/${id}`, JSON.parse(data)]));
}

/** Resolves to the command's output. Rejects if a file is missing or does not decrypt. */
export async function checkFileIntegrity(): Promise<string> {
  const commandArguments = [join(PROJECT_DIRECTORY, 'apps/server/src/cli.ts'), 'check-file-integrity'];
  return (await promisify(execFile)(process.execPath, commandArguments, { env: getTestServer().variables })).stdout;
}

export function printCounts(title: string, counts: Record<string, number>): void {
  process.stdout.write(`${title}: ${JSON.stringify(counts)}\n`);
}
