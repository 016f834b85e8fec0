import { requireFound } from '../../infrastructure/api-error.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';

/** The key of an upload in the private file store. A confirmed document keeps its upload's key. */
export function getPrivateFileKey({ ownerId, id }: { ownerId: string; id: string }): string {
  return `${ownerId}/${id}`;
}

export async function hasUpload(database: Database, uploadId: string, ownerId: string): Promise<boolean> {
  const upload = await database
    .selectFrom('upload')
    .select('id')
    .where('id', '=', uploadId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  return upload !== undefined;
}

export async function countUploads(database: Database, ownerId: string): Promise<number> {
  const { uploadCount } = await database
    .selectFrom('upload')
    .select(({ fn }) => fn.countAll<number>().as('uploadCount'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return uploadCount;
}

export function deleteUpload(
  transaction: Transaction,
  uploadId: string,
  ownerId: string,
): Promise<{ id: string; ownerId: string } | undefined> {
  return transaction
    .deleteFrom('upload')
    .where('id', '=', uploadId)
    .where('ownerId', '=', ownerId)
    .returningAll()
    .executeTakeFirst();
}

/** Ends the upload, so that neither a second confirmation nor the clean-up job can take its file. */
export async function claimUpload(transaction: Transaction, uploadId: string, ownerId: string): Promise<void> {
  requireFound(await deleteUpload(transaction, uploadId, ownerId), 'Upload', uploadId);
}
