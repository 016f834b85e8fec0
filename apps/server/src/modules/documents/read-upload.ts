import { requireFound } from '../../infrastructure/api-error.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { getPrivateFileKey } from './upload-queries.ts';

export async function readUpload(context: UserContext, uploadId: string): Promise<Buffer> {
  const content = await context.privateFiles.read(getPrivateFileKey({ ownerId: context.user.id, id: uploadId }));
  return requireFound(content, 'Upload', uploadId);
}
