import { randomUUID } from 'node:crypto';
import { createImage, uploadContent } from '@rental/server/testing/factories/documents';
import { buildListingFields, createActiveListing, createDraftListing } from '@rental/server/testing/factories/listings';
import { ALL_PROFESSIONALS, ALL_USERS, describeRouteAccess } from '@rental/server/testing/route-access';

const createDraftInput = async ({ professional }) => ({ id: (await createDraftListing(professional)).id });

describeRouteAccess('listings', {
  get: { allowed: ['professional'], createInput: createDraftInput },
  getMany: {
    allowed: ALL_USERS,
    createInput: async ({ professional }) => ({ ids: [(await createActiveListing(professional)).id] }),
  },
  create: { allowed: ALL_PROFESSIONALS, createInput: () => ({ id: randomUUID(), ...buildListingFields() }) },
  update: { allowed: ['professional'], createInput: ({ professional }) => createDraftListing(professional) },
  publish: { allowed: ['professional'], createInput: createDraftInput },
  archive: { allowed: ['professional'], createInput: ({ professional }) => createActiveListing(professional) },
  restoreAutoArchived: { allowed: ALL_PROFESSIONALS },
  deleteDraft: { allowed: ['professional'], createInput: createDraftInput },
  confirmPhoto: {
    allowed: ['professional'],
    createInput: async ({ professional }) => ({ id: await uploadContent(professional, await createImage()) }),
  },
});
