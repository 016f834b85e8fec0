import { Report, ReportFields, VerificationReview } from '@rental/domain/moderation';
import { createTextSchema, Id, type } from '@rental/domain/values';
import { RefusalFields, Verification, VerificationStatus } from '@rental/domain/verifications';
import { ById, defineRoute, NoContent } from './define-route.ts';

const PageRequest = type({ 'query?': createTextSchema(0, 200), 'cursor?': Id });
const Page = type({ totalCount: 'number.integer', nextCursor: Id.or('null') });
const Refusal = RefusalFields.merge({ id: Id });

export const routes = {
  listVerifications: defineRoute('GET', '/verifications')
    .input(PageRequest.merge({ status: VerificationStatus }))
    .output(Page.merge({ items: Verification.array() })),
  getVerification: defineRoute('GET', '/verifications/{id}').input(ById).output(VerificationReview),
  approveVerification: defineRoute('POST', '/verifications/{id}/approve').input(ById).output(Verification),
  rejectVerification: defineRoute('POST', '/verifications/{id}/reject').input(Refusal).output(Verification),
  revokeVerification: defineRoute('POST', '/verifications/{id}/revoke').input(Refusal).output(Verification),
  createReport: defineRoute('POST', '/reports')
    .input(ReportFields.merge({ id: Id, listingId: Id }))
    .output(NoContent),
  listOpenReports: defineRoute('GET', '/reports')
    .input(PageRequest)
    .output(Page.merge({ items: Report.array() })),
  getReport: defineRoute('GET', '/reports/{id}').input(ById).output(Report),
  dismissReport: defineRoute('POST', '/reports/{id}/dismiss').input(ById).output(Report),
};

export const errorStatuses = { ALREADY_REPORTED: 409 };
