import {
  Lease,
  LeaseTemplate,
  OfferFields,
  SavedSignature,
  SigningFields,
  TemplateFields,
} from '@rental/domain/leases';
import { Id, type } from '@rental/domain/values';
import { ById, defineRoute, NoContent } from './define-route.ts';

export const routes = {
  send: defineRoute('POST', '/leases')
    .input(type({ id: Id, applicationId: Id, offer: OfferFields }))
    .output(Lease),
  renew: defineRoute('POST', '/leases/{previousLeaseId}/renewals')
    .input(type({ id: Id, previousLeaseId: Id, offer: OfferFields }))
    .output(Lease),
  markViewed: defineRoute('POST', '/leases/{id}/view').input(ById).output(NoContent),
  sign: defineRoute('POST', '/leases/{id}/sign')
    .input(SigningFields.merge({ id: Id }))
    .output(Lease),
  decline: defineRoute('POST', '/leases/{id}/decline').input(ById).output(NoContent),
  void: defineRoute('POST', '/leases/{id}/void').input(ById).output(NoContent),
  saveTemplate: defineRoute('PUT', '/lease-templates/{id}')
    .input(TemplateFields.merge({ id: Id }))
    .output(NoContent),
  deleteTemplate: defineRoute('DELETE', '/lease-templates/{id}').input(ById).output(NoContent),
};

export const collections = { leases: Lease, leaseTemplates: LeaseTemplate, savedSignatures: SavedSignature };

export const errorStatuses = {
  CONSENT_REQUIRED: 422,
  LEASE_ALREADY_PENDING: 409,
  LEASE_TEXT_TOO_LONG: 422,
  TOO_MANY_TEMPLATES: 422,
  TENANCY_OVERLAP: 409,
};
