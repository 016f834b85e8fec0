import { createActiveListing } from '@rental/server/testing/factories/listings';
import { buildPreferenceFields } from '@rental/server/testing/factories/matches';
import { ALL_RENTERS, describeRouteAccess } from '@rental/server/testing/route-access';

async function createSendInput({ renter, professional }) {
  await renter.api.matches.savePreference(buildPreferenceFields({ isDiscoverable: true }));
  const { id: listingId } = await createActiveListing(professional);
  const [summary] = await professional.api.invitations.listRenters({ listingId });
  return { listingId, summaryId: summary.id };
}

describeRouteAccess('invitations', {
  listRenters: { allowed: ['professional'], createInput: createSendInput },
  send: { allowed: ['professional'], createInput: createSendInput },
  dismiss: { allowed: ALL_RENTERS, createInput: ({ professional }) => createActiveListing(professional) },
});
