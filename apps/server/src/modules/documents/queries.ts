import type { Document, DocumentFields } from '@rental/domain/documents';
import { sql } from 'kysely';
import { ApiError, requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { hasErrorCode } from '../../infrastructure/error-code.ts';

// foreign_key_violation, and restrict_violation from PostgreSQL 18 on.
const RESTRICT_VIOLATION_CODES = ['23503', '23001'];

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

export async function getOwnerDocument(database: Database, documentId: string, ownerId: string): Promise<Document> {
  return requireFound(await findOwnerDocument(database, documentId, ownerId), 'Document', documentId);
}

/** Does not check access. The caller must have checked a grant or a signed URL. */
export async function getDocument(database: Database, documentId: string): Promise<Document> {
  const document = await database.selectFrom('document').selectAll().where('id', '=', documentId).executeTakeFirst();
  return requireFound(document, 'Document', documentId);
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

export async function lockOwnerDocument(
  transaction: Transaction,
  documentId: string,
  ownerId: string,
): Promise<Document> {
  const [document] = await lockOwnerDocuments(transaction, [documentId], ownerId);
  return requireFound(document, 'Document', documentId);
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

export function updateDocumentFields(
  transaction: Transaction,
  documentId: string,
  fields: DocumentFields,
): Promise<Document> {
  return transaction
    .updateTable('document')
    .set(fields)
    .where('id', '=', documentId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A table blocks the deletion of a document by referencing it with ON DELETE RESTRICT. */
export async function deleteUnusedDocument(transaction: Transaction, documentId: string): Promise<void> {
  try {
    await transaction.deleteFrom('document').where('id', '=', documentId).execute();
  } catch (error) {
    if (RESTRICT_VIOLATION_CODES.some((code) => hasErrorCode(error, code))) {
      throw new ApiError('DOCUMENT_IN_USE', `An application, lease or verification references document ${documentId}`);
    }
    throw error;
  }
}

export function createDocumentChange({ id, ownerId }: { id: string; ownerId: string }): SyncChange {
  return { collection: 'documents', recordId: id, userIds: [ownerId] };
}
