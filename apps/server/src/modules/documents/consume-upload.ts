import type { Transaction } from '../../infrastructure/database/connection.ts';
import { deleteFilesJob } from '../../infrastructure/files/delete-files-job.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { claimUpload, getPrivateFileKey } from './upload-queries.ts';

/** Ends an upload whose content has been converted to something else. Its file is deleted after the commit. */
export async function consumeUpload(transaction: Transaction, id: string, ownerId: string): Promise<void> {
  await claimUpload(transaction, id, ownerId);
  await enqueueJob(transaction, deleteFilesJob, { store: 'privateFiles', keys: [getPrivateFileKey({ ownerId, id })] });
}
