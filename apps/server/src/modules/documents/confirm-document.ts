import { getErrorCode, type ApiInputs, type ErrorCode } from '@rental/contract';
import { MAX_ACCOUNT_BYTES, type Document } from '@rental/domain/documents';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { cancelUpload } from './cancel-upload.ts';
import { replaceDocumentFile } from './document-files.ts';
import { createDocumentChange, findOwnerDocument, insertDocument, sumQuotaBytes } from './queries.ts';
import { readUpload } from './read-upload.ts';
import { claimUpload } from './upload-queries.ts';

// A missing or wrong password is not among them, so that the next attempt needs no second upload.
const FINAL_REFUSALS: ErrorCode[] = [
  'FILE_DAMAGED',
  'FILE_NOT_ALLOWED',
  'IMAGE_TOO_LARGE',
  'PDF_TOO_LONG',
  'STORAGE_FULL',
];

type Input = ApiInputs['documents']['confirm'];

async function createDocument(context: UserContext, { password, ...fields }: Input): Promise<Document> {
  const readContent = (): Promise<Buffer> => readUpload(context, fields.id);
  const decryptedContent = password
    ? await context.media.run('decryptPdf', async () => ({ content: await readContent(), password }))
    : undefined;
  const { mime, pageCount, sizeBytes } = await context.media.run('inspectFile', decryptedContent ?? readContent);

  return context.database.transaction().execute(async (transaction) => {
    const owner = await lockUser(transaction, context.user.id);
    const existingDocument = await findOwnerDocument(transaction, fields.id, owner.id);
    if (existingDocument) {
      return existingDocument;
    }
    if ((await sumQuotaBytes(transaction, owner.id)) + sizeBytes > MAX_ACCOUNT_BYTES) {
      throw new ApiError('STORAGE_FULL', `An account may store at most ${MAX_ACCOUNT_BYTES} bytes`);
    }
    await claimUpload(transaction, fields.id, owner.id);
    const document = await insertDocument(transaction, {
      ...fields,
      ownerId: owner.id,
      mime,
      pageCount,
      sizeBytes,
      countsTowardQuota: true,
      createdAt: getInstant(context.clock),
    });
    if (decryptedContent) {
      await replaceDocumentFile(context, document, decryptedContent);
    }
    await appendSyncChanges(transaction, [createDocumentChange(document)]);
    return document;
  });
}

/** Checks the uploaded content, and only then creates its Document. Refused content is deleted. */
export async function confirmDocument(context: UserContext, input: Input): Promise<Document> {
  try {
    return await createDocument(context, input);
  } catch (error) {
    if (FINAL_REFUSALS.some((code) => code === getErrorCode(error))) {
      await cancelUpload(context, input.id);
    }
    throw error;
  }
}
