import { sql, type SelectQueryBuilder } from 'kysely';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { createSearchKey } from '../cities/search-key.ts';

const PAGE_SIZE = 30;

export interface Page<Item> {
  items: Item[];
  totalCount: number;
  nextCursor: string | null;
}

interface PageOptions<Table> {
  table: Table;
  direction: 'asc' | 'desc';
  /** Each of its words must occur in the row's `search_key`. */
  query?: string;
  /** The id of the previous page's last row. It stays valid after that row has been decided. */
  cursor?: string;
}

/** Reads one page of `rows`, ordered by creation time. */
export async function findPage<Table extends 'verification' | 'report', Item extends { id: string }>(
  rows: SelectQueryBuilder<Schema, Table, Item>,
  { table, direction, query = '', cursor }: PageOptions<Table>,
): Promise<Page<Item>> {
  // A search key has only letters and digits, so it holds no LIKE wildcard.
  const patterns = query.split(/\s+/).map((word) => `%${createSearchKey(word)}%`);
  const matches = rows.where(sql<boolean>`search_key LIKE ALL(${patterns})`);
  const cursorPosition = sql`(SELECT created_at, id FROM ${sql.table(table)} WHERE id = ${cursor})`;
  const remainingMatches = cursor
    ? matches.where(sql`(created_at, id)`, direction === 'asc' ? '>' : '<', cursorPosition)
    : matches;

  const lookaheadItems: Item[] = await remainingMatches
    .orderBy(sql`created_at`, direction)
    .orderBy(sql`id`, direction)
    .limit(PAGE_SIZE + 1)
    .execute();
  const { totalCount } = await matches
    .clearSelect()
    .select(sql<number>`count(*)`.as('totalCount'))
    .executeTakeFirstOrThrow();
  const items = lookaheadItems.slice(0, PAGE_SIZE);
  const cursorItem = lookaheadItems.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, totalCount, nextCursor: cursorItem?.id ?? null };
}
