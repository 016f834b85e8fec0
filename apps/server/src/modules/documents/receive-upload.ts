import { ApiError } from '../../infrastructure/api-error.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import { getPrivateFileKey, hasUpload } from './upload-queries.ts';

export async function receiveUpload(
  context: AppContext,
  upload: { ownerId: string; id: string },
  content: Buffer,
): Promise<void> {
  const isOpen = await hasUpload(context.database, upload.id, upload.ownerId);
  const isStored = isOpen && (await context.privateFiles.create(getPrivateFileKey(upload), content));
  if (!isStored) {
    throw new ApiError('UPLOAD_ALREADY_RECEIVED', `Upload ${upload.id} has already received its content`);
  }
}
