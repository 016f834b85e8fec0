import {
  Application,
  ApplicationFields,
  ApplicationNote,
  DraftApplicationFields,
  MAX_DECLINE_COUNT,
} from '@rental/domain/applications';
import { Id, type } from '@rental/domain/values';
import { ById, defineRoute, NoContent } from './define-route.ts';

export const routes = {
  saveDraft: defineRoute('PUT', '/listings/{listingId}/draft-application')
    .input(DraftApplicationFields.merge({ id: Id, listingId: Id }))
    .output(Application),
  submit: defineRoute('POST', '/listings/{listingId}/applications')
    .input(ApplicationFields.merge({ id: Id, listingId: Id }))
    .output(Application),
  withdraw: defineRoute('POST', '/applications/{id}/withdraw').input(ById).output(NoContent),
  markViewed: defineRoute('POST', '/applications/{id}/view').input(ById).output(NoContent),
  shortlist: defineRoute('POST', '/applications/{id}/shortlist').input(ById).output(NoContent),
  decline: defineRoute('POST', '/listings/{listingId}/applications/decline')
    .input(type({ listingId: Id, ids: Id.array().atLeastLength(1).atMostLength(MAX_DECLINE_COUNT) }))
    .output(NoContent),
  saveNote: defineRoute('PUT', '/applications/{id}/note').input(ApplicationNote).output(NoContent),
};

export const collections = { applications: Application, applicationNotes: ApplicationNote };

export const errorStatuses = { DOCUMENTS_MISSING: 422, LISTING_UNAVAILABLE: 409, PROFILE_INCOMPLETE: 422 };
