import { Listing, ListingFields, ListingPreview, type PhotoSize } from '@rental/domain/listings';
import { Id, type } from '@rental/domain/values';
import { ById, defineRoute, NoContent } from './define-route.ts';

const ListingInput = ListingFields.merge({ id: Id });

export const routes = {
  get: defineRoute('GET', '/listings/{id}').input(ById).output(Listing),
  getMany: defineRoute('GET', '/listings')
    .input(type({ ids: Id.array().atLeastLength(1).atMostLength(50) }))
    .output(Listing.array()),
  create: defineRoute('POST', '/listings').input(ListingInput).output(Listing),
  update: defineRoute('PUT', '/listings/{id}').input(ListingInput).output(Listing),
  publish: defineRoute('POST', '/listings/{id}/publish').input(ById).output(Listing),
  archive: defineRoute('POST', '/listings/{id}/archive').input(ById).output(Listing),
  restoreAutoArchived: defineRoute('POST', '/auto-archived-listings/restore').output(NoContent),
  deleteDraft: defineRoute('DELETE', '/listings/{id}').input(ById).output(NoContent),
  confirmPhoto: defineRoute('POST', '/photos').input(ById).output(NoContent),
};

export const collections = { listings: Listing, listingPreviews: ListingPreview };

export function getPhotoPath(photoId: string, size: PhotoSize): string {
  return `/files/photos/${photoId}/${size}.webp`;
}
