import type { ListingFields } from '@rental/domain/listings';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { assertCityExists } from '../cities/queries.ts';
import { lockOwnerPhotos } from './photo-queries.ts';

type ListingColumns = Omit<ListingFields, 'fees'> & { fees: string; coverThumbhash: string | null };

/** Checks the city and the photos that `fields` refers to, and returns the values to store. */
export async function prepareListingColumns(
  transaction: Transaction,
  fields: ListingFields,
  ownerId: string,
): Promise<ListingColumns> {
  await assertCityExists(transaction, fields.cityId);
  const photos = await lockOwnerPhotos(transaction, fields.photoIds, ownerId);
  const photosById = new Map(photos.map((photo) => [photo.id, photo]));
  const [coverPhoto] = fields.photoIds.map((photoId) => requireFound(photosById.get(photoId), 'Photo', photoId));
  return {
    ...fields,
    amenities: [...new Set(fields.amenities)],
    photoIds: [...new Set(fields.photoIds)],
    fees: JSON.stringify(fields.fees),
    coverThumbhash: coverPhoto?.thumbhash ?? null,
  };
}
