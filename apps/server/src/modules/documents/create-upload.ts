import { ApiError } from '../../infrastructure/api-error.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { createSignedUrl } from '../../infrastructure/files/signed-url.ts';
import { lockUser } from '../accounts/queries.ts';
import { findOwnerDocument } from './queries.ts';
import { getPrivateFileKey } from './upload-queries.ts';

/** Calling it again with the same `uploadId` returns a fresh URL for the same file. */
export async function createUpload(context: UserContext, uploadId: string): Promise<{ url: string }> {
  const upload = { id: uploadId, ownerId: context.user.id, createdAt: getInstant(context.clock) };
  await context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, context.user.id);
    // An upload with a document's id would make the clean-up job delete that document's file.
    if (await findOwnerDocument(transaction, uploadId, context.user.id)) {
      throw new ApiError('UPLOAD_ALREADY_RECEIVED', `Upload ${uploadId} has already been confirmed`);
    }
    await transaction
      .insertInto('upload')
      .values(upload)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  return { url: createSignedUrl(context, 'PUT', `/files/uploads/${getPrivateFileKey(upload)}`) };
}
