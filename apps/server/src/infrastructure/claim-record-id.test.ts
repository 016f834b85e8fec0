import { randomUUID } from 'node:crypto';
import { createUnverifiedProfessional } from '@rental/server/testing/factories/accounts';
import { createSubmittedApplication } from '@rental/server/testing/factories/applications';
import { createIssue } from '@rental/server/testing/factories/conversations';
import { createImportInput } from '@rental/server/testing/factories/imports';
import { buildOffer, createRenewal } from '@rental/server/testing/factories/leases';
import { createActiveListing } from '@rental/server/testing/factories/listings';
import { buildReportInput } from '@rental/server/testing/factories/moderation';
import { buildEntry, createTenancy, recordAmount } from '@rental/server/testing/factories/tenancies';
import { createVerificationInput } from '@rental/server/testing/factories/verifications';
import { buildSlotInput } from '@rental/server/testing/factories/viewings';
import { pullRecords } from '@rental/server/testing/pull-records';

let professional, renter, listing, application, lease, tenancy, payments;

beforeAll(async () => {
  ({ professional, renter, listing, application, lease, tenancy, payments } = await createTenancy());
});

/** Sends `input`, and then sends it again with `edits`. */
async function retryWithEdits(sendInput, input, edits) {
  await sendInput(input);
  return sendInput({ ...input, ...edits });
}

const editedRetries = {
  application: () => createSubmittedApplication(renter, listing, { id: application.id, occupants: 3 }),
  offer: () =>
    professional.api.leases.send({ id: lease.id, applicationId: application.id, offer: buildOffer({ dueDay: 5 }) }),
  async renewal() {
    const { id, startDate, endDate } = await createRenewal(professional, lease);
    const offer = buildOffer({ startDate, endDate, dueDay: 5 });
    return professional.api.leases.renew({ id, previousLeaseId: lease.id, offer });
  },
  charge() {
    const input = { id: randomUUID(), tenancyId: tenancy.id, note: 'Spare key', amount: 2_500, dueDate: '2027-02-10' };
    return retryWithEdits(professional.api.tenancies.addCharge, input, { amount: 3_000 });
  },
  payment() {
    const input = { ...buildEntry(), paymentId: payments[0].id };
    return retryWithEdits(professional.api.tenancies.recordAmount, input, { amount: 3_000 });
  },
  async refund() {
    await recordAmount(professional, payments[0], { amount: 9_000_000 });
    const input = { ...buildEntry(), tenancyId: tenancy.id };
    return retryWithEdits(professional.api.tenancies.recordRefund, input, { amount: 3_000 });
  },
  async issue() {
    const { id } = await createIssue(renter, listing);
    return createIssue(renter, listing, { id, isUrgent: true });
  },
  async slot() {
    const input = buildSlotInput(await createActiveListing(professional));
    return retryWithEdits(professional.api.viewings.createSlot, input, { time: '09:00' });
  },
  report: () => retryWithEdits(renter.api.moderation.createReport, buildReportInput(listing), { reason: 'other' }),
  async verification() {
    const user = await createUnverifiedProfessional();
    return retryWithEdits(user.api.verifications.submit, await createVerificationInput(user), { licenceNumber: 'B-1' });
  },
  async import() {
    const input = await createImportInput(professional);
    return retryWithEdits(professional.api.imports.start, input, { defaults: { ...input.defaults, beds: 3 } });
  },
};

test.each(Object.entries(editedRetries))('an edited retry of a saved %s is refused', async (_, sendEditedRetry) => {
  await expect(sendEditedRetry()).rejects.toMatchObject({ code: 'ALREADY_SAVED' });
});

test('an edited retry of a payment leaves only the first amount in the ledger', async () => {
  const scenario = await createTenancy();
  const id = await recordAmount(scenario.professional, scenario.payments[0], { amount: 40_000 });

  await Promise.allSettled([recordAmount(scenario.professional, scenario.payments[0], { id, amount: 45_000 })]);

  expect(await pullRecords(scenario.renter, 'ledgerEntries')).toMatchObject([{ amount: 40_000 }]);
});

test('a refused request leaves its id free for the corrected one', async () => {
  const input = buildSlotInput(await createActiveListing(professional), { date: '2027-01-01' });
  await expect(professional.api.viewings.createSlot(input)).rejects.toMatchObject({ code: 'SLOT_NOT_IN_FUTURE' });

  const slot = await professional.api.viewings.createSlot({ ...input, date: '2027-01-12' });

  expect(slot.id).toBe(input.id);
});
