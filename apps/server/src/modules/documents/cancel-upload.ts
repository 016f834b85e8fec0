import type { UserContext } from '../../infrastructure/context.ts';
import { deleteUpload, getPrivateFileKey } from './upload-queries.ts';

/** Does nothing if the upload is unknown or already confirmed. */
export async function cancelUpload(context: UserContext, uploadId: string): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const upload = await deleteUpload(transaction, uploadId, context.user.id);
    if (upload) {
      // Not a job: a retry uploads to the same key at once, and a job could delete that file.
      await context.privateFiles.delete(getPrivateFileKey(upload));
    }
  });
}
