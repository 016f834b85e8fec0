import { professionalApi, userApi } from '../accounts/authorize.ts';
import { archiveListing } from './archive-listing.ts';
import { confirmPhoto } from './confirm-photo.ts';
import { createListing } from './create-listing.ts';
import { deleteDraft } from './delete-draft.ts';
import { publishListing } from './publish-listing.ts';
import { findReadableListings, getPublishedListing, getReadableListing } from './queries.ts';
import { restoreAutoArchivedListings } from './restore-auto-archived-listings.ts';
import { updateListing } from './update-listing.ts';

export const router = {
  get: userApi.listings.get.handler(({ context, input }) =>
    context.user.role === 'verifier'
      ? getPublishedListing(context.database, input.id)
      : getReadableListing(context.database, input.id, context.user.id),
  ),
  getMany: userApi.listings.getMany.handler(({ context, input }) =>
    findReadableListings(context.database, input.ids, context.user.id),
  ),
  create: professionalApi.listings.create.handler(({ context, input }) => createListing(context, input)),
  update: professionalApi.listings.update.handler(({ context, input }) => updateListing(context, input)),
  publish: professionalApi.listings.publish.handler(({ context, input }) => publishListing(context, input.id)),
  archive: professionalApi.listings.archive.handler(({ context, input }) => archiveListing(context, input.id)),
  restoreAutoArchived: professionalApi.listings.restoreAutoArchived.handler(({ context }) =>
    restoreAutoArchivedListings(context),
  ),
  deleteDraft: professionalApi.listings.deleteDraft.handler(({ context, input }) => deleteDraft(context, input.id)),
  confirmPhoto: professionalApi.listings.confirmPhoto.handler(({ context, input }) => confirmPhoto(context, input.id)),
};
