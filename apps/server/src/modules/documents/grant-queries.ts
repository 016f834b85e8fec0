import type { User } from '@rental/domain/accounts';
import type { Document, DocumentAccess } from '@rental/domain/documents';
import { sql } from 'kysely';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';

const MAX_RECENT_OPENING_COUNT = 20;

type Grant = Pick<Schema['documentGrant'], 'reason' | 'sourceId' | 'granteeId' | 'listingTitle' | 'createdAt'>;

/** `documents` must come from `lockOwnerDocuments`, so that none is deleted before the grant commits. */
export async function grantDocumentAccess(
  transaction: Transaction,
  documents: Document[],
  grant: Grant,
): Promise<SyncChange[]> {
  const granteeName = sql<string | null>`(SELECT display_name FROM "user" WHERE id = ${grant.granteeId})`;
  await transaction
    .insertInto('documentGrant')
    .values(documents.map(({ id }) => ({ ...grant, documentId: id, granteeName, openCount: 0, recentOpenings: [] })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return documents.map(createAccessChange);
}

/** Ends the access that the applications or verifications in `sourceIds` gave. */
export async function revokeDocumentAccess(transaction: Transaction, sourceIds: string[]): Promise<SyncChange[]> {
  const documents = await transaction
    .deleteFrom('documentGrant')
    .using('document')
    .whereRef('document.id', '=', 'documentGrant.documentId')
    .where('sourceId', '=', sql<string>`ANY(${sourceIds})`)
    .returning(['document.id', 'document.ownerId'])
    .execute();
  return documents.map(createAccessChange);
}

/** Finds the newest grant that lets `viewer` open the document. A suspended or unverified user has none. */
export async function findUsableGrant(
  database: Database,
  documentId: string,
  viewer: User,
): Promise<Schema['documentGrant'] | undefined> {
  const grants = database
    .selectFrom('documentGrant')
    .selectAll()
    .where('documentId', '=', documentId)
    .where(sql<boolean>`(SELECT suspended_at IS NULL FROM "user" WHERE id = ${viewer.id})`)
    .orderBy('createdAt', 'desc');
  if (viewer.role === 'verifier') {
    return grants.where('granteeId', 'is', null).executeTakeFirst();
  }
  return viewer.isVerified ? grants.where('granteeId', '=', viewer.id).executeTakeFirst() : undefined;
}

export async function recordOpening(
  transaction: Transaction,
  { documentId, sourceId }: Schema['documentGrant'],
  openedAt: string,
): Promise<void> {
  await transaction
    .updateTable('documentGrant')
    .set({
      openCount: sql`open_count + 1`,
      recentOpenings: sql`(${openedAt}::text || recent_openings)[1:${MAX_RECENT_OPENING_COUNT}]`,
    })
    .where('documentId', '=', documentId)
    .where('sourceId', '=', sourceId)
    .execute();
}

export async function loadSyncedAccess(database: Database, userId: string, ids: string[]): Promise<DocumentAccess[]> {
  const grants = await database
    .selectFrom('documentGrant')
    .innerJoin('document', 'document.id', 'documentGrant.documentId')
    .selectAll('documentGrant')
    .where('document.ownerId', '=', userId)
    .where('document.id', 'in', ids)
    .orderBy('documentGrant.createdAt', 'desc')
    .execute();
  return ids
    .map((id) => ({ id, grants: grants.filter((grant) => grant.documentId === id) }))
    .filter((access) => access.grants.length > 0);
}

export function createAccessChange({ id, ownerId }: Pick<Document, 'id' | 'ownerId'>): SyncChange {
  return { collection: 'documentAccess', recordId: id, userIds: [ownerId] };
}
