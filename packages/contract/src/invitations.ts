import { Invitation, RenterSummary } from '@rental/domain/invitations';
import { Id, type } from '@rental/domain/values';
import { ById, defineRoute, NoContent } from './define-route.ts';

export const routes = {
  listRenters: defineRoute('GET', '/listings/{listingId}/matching-renters')
    .input(type({ listingId: Id }))
    .output(RenterSummary.array()),
  send: defineRoute('POST', '/listings/{listingId}/invitations')
    .input(type({ listingId: Id, summaryId: Id }))
    .output(NoContent),
  dismiss: defineRoute('POST', '/invitations/{id}/dismiss').input(ById).output(NoContent),
};

export const collections = { invitations: Invitation };
