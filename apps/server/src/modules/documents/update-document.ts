import type { ApiInputs } from '@rental/contract';
import type { Document } from '@rental/domain/documents';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { createDocumentChange, lockOwnerDocument, updateDocumentFields } from './queries.ts';

export function updateDocument(
  context: UserContext,
  { id, ...fields }: ApiInputs['documents']['update'],
): Promise<Document> {
  return context.database.transaction().execute(async (transaction) => {
    await lockOwnerDocument(transaction, id, context.user.id);
    const document = await updateDocumentFields(transaction, id, fields);
    await appendSyncChanges(transaction, [createDocumentChange(document)]);
    return document;
  });
}
