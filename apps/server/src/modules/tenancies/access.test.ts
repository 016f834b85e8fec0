import { randomUUID } from 'node:crypto';
import { createDocument } from '@rental/server/testing/factories/documents';
import {
  buildEntry,
  createEndingTenancy,
  createTenancy,
  recordAmount,
} from '@rental/server/testing/factories/tenancies';
import { describeRouteAccess } from '@rental/server/testing/route-access';

const OWNER = ['professional'];
const RENTER = ['renter'];
const PARTIES = ['renter', 'professional'];
const deductionFields = { deductions: [{ label: 'Cleaning', amount: 9_000 }], arrearsDeduction: 0 };

/** Returns the rule of a route that takes a tenancy's id and `fields`. */
function createTenancyRule(allowed, fields) {
  return {
    allowed,
    createInput: async (parties) => ({ ...fields, id: (await createEndingTenancy(parties)).tenancy.id }),
  };
}

async function createResponseInput(parties) {
  const { tenancy } = await createEndingTenancy(parties);
  await parties.professional.api.tenancies.setDeductions({ ...deductionFields, id: tenancy.id });
  return { id: tenancy.id, revision: 1, reason: 'It was clean.' };
}

async function createChargeInput(parties) {
  const { tenancy } = await createTenancy(parties);
  return { id: randomUUID(), tenancyId: tenancy.id, note: 'Spare key', amount: 2_500, dueDate: '2027-03-01' };
}

async function createEntryInput(parties) {
  const { payments } = await createTenancy(parties);
  return { ...buildEntry(), paymentId: payments[0].id };
}

describeRouteAccess('tenancies', {
  addCharge: { allowed: OWNER, createInput: createChargeInput },
  cancelCharge: {
    allowed: OWNER,
    createInput: async (parties) => parties.professional.api.tenancies.addCharge(await createChargeInput(parties)),
  },
  markReceived: { allowed: OWNER, createInput: createEntryInput },
  recordAmount: { allowed: OWNER, createInput: createEntryInput },
  recordRefund: {
    allowed: OWNER,
    async createInput(parties) {
      const { tenancy, payments } = await createTenancy(parties);
      await recordAmount(parties.professional, payments[0], { amount: tenancy.balance + 1 });
      return { ...buildEntry({ amount: 1 }), tenancyId: tenancy.id };
    },
  },
  reverseEntry: {
    allowed: OWNER,
    async createInput(parties) {
      const { payments } = await createTenancy(parties);
      return { id: await recordAmount(parties.professional, payments[0]) };
    },
  },
  attachReceipt: {
    allowed: RENTER,
    async createInput(parties) {
      const { payments } = await createTenancy(parties);
      return { paymentId: payments[0].id, documentId: (await createDocument(parties.renter)).id };
    },
  },
  getStatementUrls: createTenancyRule(PARTIES),
  recordDeposit: createTenancyRule(OWNER, { heldAmount: 1, receivedDate: '2027-01-08' }),
  setDeductions: createTenancyRule(OWNER, deductionFields),
  acceptDeductions: { allowed: RENTER, createInput: createResponseInput },
  disputeDeductions: { allowed: RENTER, createInput: createResponseInput },
  returnDeposit: createTenancyRule(OWNER, { returnedDate: '2027-01-08' }),
  requestMoveOut: createTenancyRule(RENTER, { moveOutDate: '2027-06-30' }),
  closeMoveOutRequest: createTenancyRule(PARTIES),
  recordMoveOut: createTenancyRule(OWNER, { moveOutDate: '2027-06-30' }),
});
