import type { ImportProblem, ImportReport, ListingImport } from '@rental/domain/imports';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { BatchRow } from '../../infrastructure/database/tables/imports.ts';

const BATCH_SIZE = 500;
const RECENT_IMPORT_COUNT = 5;

export interface ImportKey {
  id: string;
  ownerId: string;
}

export function findImportReport(
  database: Database,
  importId: string,
  ownerId: string,
): Promise<ImportReport | undefined> {
  const draftCount = sql<number>`(
    SELECT count(*) FROM imported_listing JOIN listing ON listing.id = listing_id
    WHERE import_id = ${importId} AND status = 'draft'
  )`;
  return database
    .selectFrom('listingImport')
    .selectAll()
    .select(draftCount.as('draftCount'))
    .where('id', '=', importId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
}

export function findRecentImports(database: Database, ownerId: string): Promise<ListingImport[]> {
  return database
    .selectFrom('listingImport')
    .select(['id', 'fileName', 'pendingCount', 'createdCount', 'updatedCount', 'createdAt'])
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt', 'desc')
    .limit(RECENT_IMPORT_COUNT)
    .execute();
}

export function findUnfinishedImports(database: Database): Promise<ImportKey[]> {
  return database
    .selectFrom('listingImport')
    .select(['id', 'ownerId'])
    .where('id', 'in', database.selectFrom('importBatch').select('importId'))
    .execute();
}

export async function insertImport(
  transaction: Transaction,
  columns: ImportKey & { fileName: string; problems: string; createdAt: string },
  rows: BatchRow[],
): Promise<void> {
  await transaction
    .insertInto('listingImport')
    .values({ ...columns, pendingCount: rows.length, createdCount: 0, updatedCount: 0 })
    .execute();
  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
    const batchRows = JSON.stringify(rows.slice(offset, offset + BATCH_SIZE));
    await transaction
      .insertInto('importBatch')
      .values({ importId: columns.id, batchIndex: offset / BATCH_SIZE, rows: batchRows })
      .execute();
  }
}

/** Deletes the import's first batch and returns its rows. The caller must hold the owner's lock. */
export async function claimNextBatch(transaction: Transaction, importId: string): Promise<BatchRow[] | undefined> {
  const batch = await transaction
    .deleteFrom('importBatch')
    .where('importId', '=', importId)
    .where('batchIndex', '=', sql<number>`(SELECT min(batch_index) FROM import_batch WHERE import_id = ${importId})`)
    .returning('rows')
    .executeTakeFirst();
  return batch?.rows;
}

export async function recordProgress(
  transaction: Transaction,
  importId: string,
  progress: { rowCount: number; createdCount: number; updatedCount: number; problems: ImportProblem[] },
): Promise<void> {
  await sql`
    UPDATE listing_import SET
      pending_count = pending_count - ${progress.rowCount},
      created_count = created_count + ${progress.createdCount},
      updated_count = updated_count + ${progress.updatedCount},
      problems = problems || ${JSON.stringify(progress.problems)}::jsonb
    WHERE id = ${importId}
  `.execute(transaction);
}
