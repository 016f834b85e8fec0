import { createRenter, createUnverifiedProfessional } from '@rental/server/testing/factories/accounts';
import { createVerificationInput } from '@rental/server/testing/factories/verifications';
import { describeRouteAccess } from '@rental/server/testing/route-access';

describeRouteAccess('verifications', {
  submit: {
    allowed: ['professional'],
    createParties: async () => ({ renter: await createRenter(), professional: await createUnverifiedProfessional() }),
    createInput: ({ professional }) => createVerificationInput(professional),
  },
});
