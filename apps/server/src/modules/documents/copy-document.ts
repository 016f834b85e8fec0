import type { Document } from '@rental/domain/documents';
import type { AppContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { readDocumentFile } from './document-files.ts';
import { storeDocument, type StoredDocument } from './store-document.ts';

/** Gives `ownerId` a copy that outlives `source`, which must come from `lockOwnerDocuments`. */
export async function copyDocument(
  context: AppContext,
  transaction: Transaction,
  source: Document,
  { id, ownerId }: Pick<Document, 'id' | 'ownerId'>,
): Promise<StoredDocument> {
  const { category, name, mime, pageCount } = source;
  const content = await readDocumentFile(context, source);
  return storeDocument(context, transaction, { id, ownerId, category, name, mime, pageCount, content });
}
