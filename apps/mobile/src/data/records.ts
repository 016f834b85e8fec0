import type { ApiOutputs, CollectionName, CollectionRecord } from '@rental/contract';
import type { SqliteConnection, SqliteValue } from '../device/sqlite';

export interface RecordQuery<Record> {
  /** Each field must equal its value, or one of its values if that is a list. An undefined value is ignored. */
  where?: { [Field in keyof Record]?: Record[Field] | readonly Record[Field][] };
  orderBy?: keyof Record & string;
  direction?: 'asc' | 'desc';
  /** Keeps only the records whose `orderBy` field is greater than this. */
  startAfter?: string;
  limit?: number;
}

// Collection and field names come from the code, never from input. SQLite matches an index only to literals.
function getFieldExpression(field: string): string {
  return `data ->> '$.${field}'`;
}

/** The id breaks ties, so that a record keeps its position when it changes. */
function getSortFields(orderBy: string | undefined): string[] {
  return orderBy ? [orderBy, 'id'] : [];
}

function convertToParameter(value: unknown): SqliteValue {
  return typeof value === 'string' || value === null ? value : Number(value);
}

/** Returns the query's FROM and WHERE clauses. Creates their index on first use, so that no query scans the table. */
async function prepareFilter<Record>(
  database: SqliteConnection,
  collection: CollectionName,
  { where = {}, orderBy, startAfter }: RecordQuery<Record>,
): Promise<{ clauses: string; parameters: SqliteValue[] }> {
  const filters = Object.entries<unknown>(where).filter(([, value]) => value !== undefined);
  const conditions = filters.map(([field, value]) =>
    Array.isArray(value)
      ? `${getFieldExpression(field)} IN (${value.map(() => '?').join()})`
      : `${getFieldExpression(field)} IS ?`,
  );

  const parameters = filters.flatMap(([, value]) => value).map(convertToParameter);
  if (orderBy && startAfter !== undefined) {
    conditions.push(`${getFieldExpression(orderBy)} > ?`);
    parameters.push(startAfter);
  }

  const indexedFields = [...filters.map(([field]) => field), ...getSortFields(orderBy)];
  if (indexedFields.length > 0) {
    await database.query(
      `CREATE INDEX IF NOT EXISTS ${collection}_by_${indexedFields.join('_')}
       ON record (collection, ${indexedFields.map(getFieldExpression).join()}) WHERE collection = '${collection}'`,
    );
  }
  return {
    clauses: `FROM record WHERE ${[`collection = '${collection}'`, ...conditions].join(' AND ')}`,
    parameters,
  };
}

export async function queryRecords<Name extends CollectionName>(
  database: SqliteConnection,
  collection: Name,
  query: RecordQuery<CollectionRecord<Name>> = {},
): Promise<CollectionRecord<Name>[]> {
  const { clauses, parameters } = await prepareFilter(database, collection, query);
  const sortTerms = getSortFields(query.orderBy).map(
    (field) => `${getFieldExpression(field)} ${query.direction ?? 'asc'}`,
  );
  const order = sortTerms.length > 0 ? `ORDER BY ${sortTerms.join()}` : '';
  const statement = `SELECT data ${clauses} ${order} LIMIT ${query.limit ?? -1}`;
  const rows = await database.query<{ data: string }>(statement, parameters);
  return rows.map((row) => JSON.parse(row.data));
}

export async function findRecord<Name extends CollectionName>(
  database: SqliteConnection,
  collection: Name,
  id: string,
): Promise<CollectionRecord<Name> | null> {
  const statement = 'SELECT data FROM record WHERE collection = ? AND id = ?';
  const [row] = await database.query<{ data: string }>(statement, [collection, id]);
  return row ? JSON.parse(row.data) : null;
}

export async function countRecords<Name extends CollectionName>(
  database: SqliteConnection,
  collection: Name,
  where: RecordQuery<CollectionRecord<Name>>['where'],
): Promise<number> {
  const { clauses, parameters } = await prepareFilter(database, collection, { where });
  const [row] = await database.query<{ recordCount: number }>(`SELECT count(*) AS recordCount ${clauses}`, parameters);
  return row?.recordCount ?? 0;
}

/** Applies a page of changes in two statements, since each statement is a call into native code. */
export async function applyChanges(
  database: SqliteConnection,
  changes: ApiOutputs['sync']['pull']['changes'],
): Promise<void> {
  await database.query(
    `DELETE FROM record WHERE (collection, id) IN (SELECT value ->> 'collection', value ->> 'id' FROM json_each(?))`,
    [JSON.stringify(changes.filter((change) => !change.record))],
  );
  await database.query(
    `INSERT OR REPLACE INTO record SELECT value ->> 'collection', value ->> 'id', value -> 'record' FROM json_each(?)`,
    [JSON.stringify(changes.filter((change) => change.record))],
  );
}
