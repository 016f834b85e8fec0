import { collections, type CollectionName } from '@rental/contract';
import type { AppContext } from '../src/infrastructure/context.ts';
import { loaders } from '../src/loaders.ts';

/** Records by `collection/id`. */
export type RecordsByKey = Record<string, object>;

async function findAllIds({ pool }: AppContext): Promise<string[]> {
  const tables = await pool.query<{ name: string }>(`
    SELECT quote_ident(table_name) AS name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name = 'id' AND data_type = 'uuid'
  `);
  const { rows } = await pool.query<{ id: string }>(
    tables.rows.map(({ name }) => `SELECT id FROM ${name}`).join(' UNION '),
  );
  return rows.map(({ id }) => id);
}

/** Returns what each user may read, without the change log: it offers every id in the database to every loader. */
export async function queryReadableRecords(context: AppContext, userIds: string[]): Promise<RecordsByKey[]> {
  const ids = await findAllIds(context);
  // `Object.keys` widens the keys to `string`.
  const collectionNames = Object.keys(collections) as CollectionName[];
  return Promise.all(
    userIds.map(async (userId) => {
      const records: RecordsByKey = {};
      for (const collection of collectionNames) {
        for (const row of await loaders[collection](context.database, userId, ids)) {
          records[`${collection}/${row.id}`] = collections[collection].assert(row);
        }
      }
      return records;
    }),
  );
}
