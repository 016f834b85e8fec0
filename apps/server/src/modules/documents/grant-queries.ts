import type { Document } from '@rental/domain/documents';
import { sql } from 'kysely';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { createDocumentChange } from './queries.ts';

type Grant = Pick<Schema['documentGrant'], 'reason' | 'sourceId' | 'granteeId' | 'listingTitle' | 'createdAt'>;

/** `documents` must come from `lockOwnerDocuments`, so that none is deleted before the grant commits. */
export async function grantDocumentAccess(
  transaction: Transaction,
  documents: Document[],
  grant: Grant,
): Promise<SyncChange[]> {
  await transaction
    .insertInto('documentGrant')
    .values(documents.map((document) => ({ ...grant, documentId: document.id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return documents.map(createDocumentChange);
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
  return documents.map(createDocumentChange);
}
