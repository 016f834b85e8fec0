import { createUnverifiedProfessional } from '@rental/server/testing/factories/accounts';
import { createPendingVerification } from '@rental/server/testing/factories/verifications';
import { describeRouteAccess } from '@rental/server/testing/route-access';

describeRouteAccess('moderation', {
  approveVerification: {
    allowed: ['verifier'],
    createInput: async () => createPendingVerification(await createUnverifiedProfessional()),
  },
});
