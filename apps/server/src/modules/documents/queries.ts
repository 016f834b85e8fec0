import type { Document } from '@rental/domain/documents';
import { sql } from 'kysely';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';

export function loadSyncedDocuments(database: Database, userId: string, ids: string[]): Promise<Document[]> {
  return database.selectFrom('document').selectAll().where('ownerId', '=', userId).where('id', 'in', ids).execute();
}

export async function findOwnerDocument(
  database: Database,
  documentId: string,
  ownerId: string,
): Promise<Document | undefined> {
  const [document] = await loadSyncedDocuments(database, ownerId, [documentId]);
  return document;
}

/** Throws NOT_FOUND unless `ownerId` owns every one of the documents. */
export async function lockOwnerDocuments(
  transaction: Transaction,
  documentIds: string[],
  ownerId: string,
): Promise<Document[]> {
  const documents = await transaction
    .selectFrom('document')
    .selectAll()
    .where('id', '=', sql<string>`ANY(${documentIds})`)
    .where('ownerId', '=', ownerId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  return documentIds.map((documentId) => requireFound(documentsById.get(documentId), 'Document', documentId));
}

export async function sumQuotaBytes(database: Database, ownerId: string): Promise<number> {
  const { byteCount } = await database
    .selectFrom('document')
    .select(sql<number>`coalesce(sum(size_bytes), 0)`.as('byteCount'))
    .where('ownerId', '=', ownerId)
    .where('countsTowardQuota', '=', true)
    .executeTakeFirstOrThrow();
  return byteCount;
}

export function insertDocument(transaction: Transaction, document: Schema['document']): Promise<Document> {
  return transaction.insertInto('document').values(document).returningAll().executeTakeFirstOrThrow();
}

export function createDocumentChange({ id, ownerId }: { id: string; ownerId: string }): SyncChange {
  return { collection: 'documents', recordId: id, userIds: [ownerId] };
}
