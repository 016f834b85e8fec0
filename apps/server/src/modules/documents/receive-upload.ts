import { ApiError } from '../../infrastructure/api-error.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import { getPrivateFileKey, hasUpload } from './upload-queries.ts';

export async function receiveUpload(
  context: AppContext,
  upload: { ownerId: string; id: string },
  content: AsyncIterable<Buffer>,
): Promise<void> {
  async function* readWhileOpen(): AsyncIterable<Buffer> {
    yield* content;
    // A body can take minutes, during which its upload may be cancelled or its account deleted.
    if (!(await hasUpload(context.database, upload.id, upload.ownerId))) {
      throw new ApiError('NOT_FOUND', `Upload ${upload.id} was cancelled`);
    }
  }

  const isOpen = await hasUpload(context.database, upload.id, upload.ownerId);
  const isStored = isOpen && (await context.privateFiles.create(getPrivateFileKey(upload), readWhileOpen()));
  if (!isStored) {
    throw new ApiError('UPLOAD_ALREADY_RECEIVED', `Upload ${upload.id} has already received its content`);
  }
}
