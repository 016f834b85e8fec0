import type { ApiInputs } from '@rental/contract';
import { MAX_ACCOUNT_BYTES, type Document } from '@rental/domain/documents';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { createDocumentChange, findOwnerDocument, insertDocument, sumQuotaBytes } from './queries.ts';
import { readUpload } from './read-upload.ts';
import { claimUpload } from './upload-queries.ts';

/** Checks the uploaded content, and only then creates its Document. */
export async function confirmDocument(
  context: UserContext,
  input: ApiInputs['documents']['confirm'],
): Promise<Document> {
  const content = await readUpload(context, input.id);
  const { mime, pageCount } = await context.media.run('inspectFile', content);

  return context.database.transaction().execute(async (transaction) => {
    const owner = await lockUser(transaction, context.user.id);
    const existingDocument = await findOwnerDocument(transaction, input.id, owner.id);
    if (existingDocument) {
      return existingDocument;
    }
    if ((await sumQuotaBytes(transaction, owner.id)) + content.length > MAX_ACCOUNT_BYTES) {
      throw new ApiError('STORAGE_FULL', `An account may store at most ${MAX_ACCOUNT_BYTES} bytes`);
    }
    await claimUpload(transaction, input.id, owner.id);
    const document = await insertDocument(transaction, {
      ...input,
      ownerId: owner.id,
      mime,
      pageCount,
      sizeBytes: content.length,
      countsTowardQuota: true,
      createdAt: getInstant(context.clock),
    });
    await appendSyncChanges(transaction, [createDocumentChange(document)]);
    return document;
  });
}
