import { createUnverifiedProfessional } from '@rental/server/testing/factories/accounts';
import { createActiveListing } from '@rental/server/testing/factories/listings';
import { buildReportInput, createReport } from '@rental/server/testing/factories/moderation';
import { createPendingVerification } from '@rental/server/testing/factories/verifications';
import { ALL_RENTERS, describeRouteAccess } from '@rental/server/testing/route-access';

const allowed = ['verifier'];
const reason = 'The licence has expired.';

async function createSubmissionInput() {
  const { id } = await createPendingVerification(await createUnverifiedProfessional());
  return { id, reason };
}

async function createReportInput({ renter, professional }) {
  return createReport(renter, await createActiveListing(professional));
}

describeRouteAccess('moderation', {
  listVerifications: { allowed, createInput: () => ({ status: 'pending' }) },
  getVerification: { allowed, createInput: ({ professional }) => ({ id: professional.verificationId }) },
  approveVerification: { allowed, createInput: createSubmissionInput },
  rejectVerification: { allowed, createInput: createSubmissionInput },
  revokeVerification: { allowed, createInput: ({ professional }) => ({ id: professional.verificationId, reason }) },
  createReport: {
    allowed: ALL_RENTERS,
    createInput: async ({ professional }) => buildReportInput(await createActiveListing(professional)),
  },
  listOpenReports: { allowed, createInput: () => ({}) },
  getReport: { allowed, createInput: createReportInput },
  dismissReport: { allowed, createInput: createReportInput },
});
