import { randomUUID } from 'node:crypto';
import { createApplicationScenario } from '@rental/server/testing/factories/applications';
import { buildOffer, createLeaseScenario, createTemplate, signLease } from '@rental/server/testing/factories/leases';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { describeRouteAccess } from '@rental/server/testing/route-access';

const createLeaseInput = async (parties) => ({ id: (await createLeaseScenario(parties)).lease.id });

describeRouteAccess('leases', {
  send: {
    allowed: ['professional'],
    async createInput(parties) {
      const { application } = await createApplicationScenario(parties);
      return { id: randomUUID(), applicationId: application.id, offer: buildOffer() };
    },
  },
  renew: {
    allowed: ['professional'],
    async createInput(parties) {
      const { lease } = await createTenancy(parties);
      return {
        id: randomUUID(),
        previousLeaseId: lease.id,
        offer: buildOffer({ startDate: '2028-02-01', endDate: null }),
      };
    },
  },
  saveTemplate: { allowed: ['professional'], createInput: ({ professional }) => createTemplate(professional) },
  deleteTemplate: { allowed: ['professional'], createInput: ({ professional }) => createTemplate(professional) },
  markViewed: { allowed: ['renter', 'professional'], createInput: createLeaseInput },
  sign: {
    allowed: ['renter', 'professional'],
    async createInput(parties) {
      const { renter, lease } = await createLeaseScenario(parties);
      const { id, textHash } = await signLease(renter, lease);
      return { id, textHash, name: 'Sam Lee', path: null, timeZone: 'UTC', hasConsented: true };
    },
  },
  decline: { allowed: ['renter'], createInput: createLeaseInput },
  void: { allowed: ['professional'], createInput: createLeaseInput },
});
