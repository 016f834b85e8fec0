import { requestCode } from '@rental/server/testing/factories/accounts';
import { ALL_PROFESSIONALS, ALL_RENTERS, describeRouteAccess } from '@rental/server/testing/route-access';

describeRouteAccess('privacy', {
  createExportUrl: { allowed: [...ALL_RENTERS, ...ALL_PROFESSIONALS] },
  deleteAccount: {
    allowed: ['renter'],
    createInput: async ({ renter }) => ({ code: await requestCode(renter.email, 'delete_account') }),
  },
});
