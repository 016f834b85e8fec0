import type { Document } from '@rental/domain/documents';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { replaceDocumentFile } from './document-files.ts';
import { createDocumentChange, insertDocument } from './queries.ts';
import { deleteUpload } from './upload-queries.ts';

export interface StoredDocument {
  document: Document;
  change: SyncChange;
}

/** Gives `ownerId` a document with a file of its own, outside their quota. */
export async function storeDocument(
  context: AppContext,
  transaction: Transaction,
  { content, ...fields }: Omit<Document, 'sizeBytes' | 'createdAt'> & { content: Uint8Array },
): Promise<StoredDocument> {
  const document = await insertDocument(transaction, {
    ...fields,
    sizeBytes: content.length,
    countsTowardQuota: false,
    createdAt: getInstant(context.clock),
  });
  // An upload with the same id would make the clean-up job delete this document's file.
  await deleteUpload(transaction, document.id, document.ownerId);
  // An attempt that was rolled back may have left a file under the key.
  await replaceDocumentFile(context, document, content);
  return { document, change: createDocumentChange(document) };
}
