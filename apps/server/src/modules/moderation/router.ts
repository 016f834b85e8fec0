import { renterApi, verifierApi } from '../accounts/authorize.ts';
import { createReport } from './create-report.ts';
import { decideVerification } from './decide-verification.ts';
import { dismissReport } from './dismiss-report.ts';
import { getVerificationReview } from './get-verification-review.ts';
import { findOpenReportPage, getReport } from './report-queries.ts';
import { findVerificationPage } from './review-queries.ts';

export const router = {
  listVerifications: verifierApi.moderation.listVerifications.handler(({ context, input }) =>
    findVerificationPage(context.database, input),
  ),
  getVerification: verifierApi.moderation.getVerification.handler(({ context, input }) =>
    getVerificationReview(context, input.id),
  ),
  approveVerification: verifierApi.moderation.approveVerification.handler(({ context, input }) =>
    decideVerification(context, { ...input, event: 'approve', reason: null }),
  ),
  rejectVerification: verifierApi.moderation.rejectVerification.handler(({ context, input }) =>
    decideVerification(context, { ...input, event: 'reject' }),
  ),
  revokeVerification: verifierApi.moderation.revokeVerification.handler(({ context, input }) =>
    decideVerification(context, { ...input, event: 'revoke' }),
  ),
  createReport: renterApi.moderation.createReport.handler(({ context, input }) => createReport(context, input)),
  listOpenReports: verifierApi.moderation.listOpenReports.handler(({ context, input }) =>
    findOpenReportPage(context.database, input),
  ),
  getReport: verifierApi.moderation.getReport.handler(({ context, input }) => getReport(context.database, input.id)),
  dismissReport: verifierApi.moderation.dismissReport.handler(({ context, input }) => dismissReport(context, input.id)),
};
