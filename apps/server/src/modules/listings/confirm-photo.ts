import { PHOTO_SIZES } from '@rental/domain/listings';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { consumeUpload } from '../documents/consume-upload.ts';
import { readUpload } from '../documents/read-upload.ts';
import { findPhoto, getPhotoKey, insertPhoto } from './photo-queries.ts';

/** Turns an upload into a public photo. The original, which can hold a GPS position, is deleted. */
export async function confirmPhoto(context: UserContext, photoId: string): Promise<void> {
  const ownerId = context.user.id;
  if ((await findPhoto(context.database, photoId))?.ownerId === ownerId) {
    return;
  }
  const { files, thumbhash } = await context.media.run('renderPhoto', () => readUpload(context, photoId));

  await context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, ownerId);
    // Claim before writing: a document shares its upload's key, and must never become public.
    await consumeUpload(transaction, photoId, ownerId);
    await insertPhoto(transaction, { id: photoId, ownerId, thumbhash, createdAt: getInstant(context.clock) });
    await Promise.all(PHOTO_SIZES.map((size) => context.publicFiles.create(getPhotoKey(photoId, size), files[size])));
  });
}
