import { ApiError } from '../../infrastructure/api-error.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { createSignedUrl } from '../../infrastructure/files/signed-url.ts';
import { lockUser } from '../accounts/queries.ts';
import { findOwnerDocument } from './queries.ts';
import { countUploads, getPrivateFileKey } from './upload-queries.ts';

// The quota counts only confirmed files, so this bounds the storage of the others.
const MAX_UNCONFIRMED_UPLOAD_COUNT = 50;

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
    if ((await countUploads(transaction, context.user.id)) > MAX_UNCONFIRMED_UPLOAD_COUNT) {
      throw new ApiError('UPLOAD_LIMIT_REACHED', `At most ${MAX_UNCONFIRMED_UPLOAD_COUNT} uploads may be unconfirmed`);
    }
  });
  return { url: createSignedUrl(context, 'PUT', `/files/uploads/${getPrivateFileKey(upload)}`) };
}
