import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { deleteFilesJob } from '../../infrastructure/files/delete-files-job.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { getDocumentFileKeys } from './document-files.ts';
import { createDocumentChange, deleteUnusedDocument, lockOwnerDocument } from './queries.ts';

export async function deleteDocument(context: UserContext, documentId: string): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const document = await lockOwnerDocument(transaction, documentId, context.user.id);
    await deleteUnusedDocument(transaction, documentId);
    await enqueueJob(transaction, deleteFilesJob, { store: 'privateFiles', keys: getDocumentFileKeys(document) });
    await appendSyncChanges(transaction, [createDocumentChange(document)]);
  });
}
