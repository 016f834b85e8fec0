import { randomUUID } from 'node:crypto';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { describeRouteAccess } from '@rental/server/testing/route-access';

describeRouteAccess('tenancies', {
  addCharge: {
    allowed: ['professional'],
    async createInput(parties) {
      const { tenancy } = await createTenancy(parties);
      return { id: randomUUID(), tenancyId: tenancy.id, note: 'Spare key', amount: 2_500, dueDate: '2027-03-01' };
    },
  },
  markReceived: {
    allowed: ['professional'],
    async createInput(parties) {
      const { payments } = await createTenancy(parties);
      return { id: randomUUID(), paymentId: payments[0].id };
    },
  },
});
