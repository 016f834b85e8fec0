import { Lease, OfferFields, SavedSignature, SigningFields } from '@rental/domain/leases';
import { Id, type } from '@rental/domain/values';
import { ById, defineRoute, NoContent } from './define-route.ts';

export const routes = {
  send: defineRoute('POST', '/leases')
    .input(type({ id: Id, applicationId: Id, offer: OfferFields }))
    .output(Lease),
  markViewed: defineRoute('POST', '/leases/{id}/view').input(ById).output(NoContent),
  sign: defineRoute('POST', '/leases/{id}/sign')
    .input(SigningFields.merge({ id: Id }))
    .output(Lease),
  decline: defineRoute('POST', '/leases/{id}/decline').input(ById).output(NoContent),
  void: defineRoute('POST', '/leases/{id}/void').input(ById).output(NoContent),
};

export const collections = { leases: Lease, savedSignatures: SavedSignature };

export const errorStatuses = { CONSENT_REQUIRED: 422, LEASE_ALREADY_PENDING: 409, TENANCY_OVERLAP: 409 };
