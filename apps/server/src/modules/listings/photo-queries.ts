import { PHOTO_SIZES, type PhotoSize } from '@rental/domain/listings';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';

type Photo = Schema['photo'];

export function getPhotoKey(photoId: string, size: PhotoSize): string {
  return `${photoId.slice(0, 2)}/${photoId}-${size}.webp`;
}

export function getPhotoKeys(photoId: string): string[] {
  return PHOTO_SIZES.map((size) => getPhotoKey(photoId, size));
}

export function findPhoto(database: Database, photoId: string): Promise<Photo | undefined> {
  return database.selectFrom('photo').selectAll().where('id', '=', photoId).executeTakeFirst();
}

/** The lock keeps the clean-up job from deleting a photo while a listing starts to use it. */
export function lockOwnerPhotos(transaction: Transaction, photoIds: string[], ownerId: string): Promise<Photo[]> {
  return transaction
    .selectFrom('photo')
    .selectAll()
    .where('id', '=', sql<string>`ANY(${photoIds})`)
    .where('ownerId', '=', ownerId)
    .forKeyShare()
    .execute();
}

export async function insertPhoto(transaction: Transaction, photo: Photo): Promise<void> {
  await transaction.insertInto('photo').values(photo).execute();
}

/** Deletes the photos from before `createdBefore` that no listing uses, and returns their ids. */
export async function deleteUnusedPhotos(transaction: Transaction, createdBefore: string): Promise<string[]> {
  const isUnused = sql<boolean>`NOT EXISTS (SELECT FROM listing WHERE photo_ids @> ARRAY[photo.id])`;
  const candidates = await transaction
    .selectFrom('photo')
    .select('id')
    .where('createdAt', '<', createdBefore)
    .where(isUnused)
    .forUpdate()
    .skipLocked()
    .execute();
  // A listing can have committed between the first statement's snapshot and its locks, so test again.
  const deletedPhotos = await transaction
    .deleteFrom('photo')
    .where('id', '=', sql<string>`ANY(${candidates.map(({ id }) => id)})`)
    .where(isUnused)
    .returning('id')
    .execute();
  return deletedPhotos.map(({ id }) => id);
}
