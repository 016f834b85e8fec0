import { randomUUID } from 'node:crypto';
import { createEmail, signIn } from '@rental/server/testing/factories/accounts';
import { createSubmittedApplication } from '@rental/server/testing/factories/applications';
import { sendMessage } from '@rental/server/testing/factories/conversations';
import { createDocument } from '@rental/server/testing/factories/documents';
import { addReportPhoto, confirmReport, startReport } from '@rental/server/testing/factories/inspections';
import { createSentLease, signLease } from '@rental/server/testing/factories/leases';
import { createActiveListing, createPhoto } from '@rental/server/testing/factories/listings';
import { buildPreferenceFields } from '@rental/server/testing/factories/matches';
import { prepareRenter } from '@rental/server/testing/factories/profiles';
import { pullPayments, recordAmount } from '@rental/server/testing/factories/tenancies';
import { createVerificationInput } from '@rental/server/testing/factories/verifications';
import { bookSlot, createSlot } from '@rental/server/testing/factories/viewings';
import { pullRecords } from '@rental/server/testing/pull-records';

/** A sign-in whose response was lost has used its code, so the user asks for another. */
export async function signInWithRetry(email, registration?) {
  try {
    return await signIn(email, registration);
  } catch (error) {
    if (error.code !== 'CODE_INVALID') {
      throw error;
    }
    return signInWithRetry(email, registration);
  }
}

export async function registerRenter() {
  const registration = { role: 'renter', displayName: 'Rita Okafor', language: 'en' };
  return prepareRenter(await signInWithRetry(createEmail(), registration));
}

export async function registerProfessional(verifier) {
  const registration = { role: 'professional', displayName: 'Paul Weber', language: 'en' };
  const professional = await signInWithRetry(createEmail(), registration);
  const input = await createVerificationInput(professional);
  await professional.api.verifications.submit(input);
  await verifier.api.moderation.approveVerification({ id: input.id });
  return { ...professional, documentIds: [input.idDocFileId, input.selfieFileId, input.licenceFileId] };
}

async function findListing({ renter, professional }) {
  const listing = await createActiveListing(professional, { photoIds: [await createPhoto(professional)] });
  await renter.api.matches.savePreference(buildPreferenceFields());
  await renter.api.matches.list({});
  const thread = { listingId: listing.id, renterId: renter.id, issueId: null };
  const messages = [await sendMessage(renter, thread), await sendMessage(professional, thread)];
  const viewing = await bookSlot(renter, await createSlot(professional, listing));
  return { listing, messages, viewing };
}

async function rentListing({ renter, professional }, listing) {
  const application = await createSubmittedApplication(renter, listing);
  await professional.api.applications.shortlist({ id: application.id });
  const lease = await createSentLease(professional, application);
  await signLease(renter, lease);
  await signLease(professional, lease);
  const tenancy = (await pullRecords(renter, 'tenancies')).find(({ leaseId }) => leaseId === lease.id);
  return { application, lease, tenancy };
}

async function recordMoveIn({ renter, professional }, tenancy) {
  await professional.api.tenancies.recordDeposit({ id: tenancy.id, heldAmount: 280_000, receivedDate: '2027-01-08' });
  const report = await startReport(professional, tenancy, 'move_in');
  const room = { reportId: report.id, roomId: randomUUID() };
  await professional.api.inspections.saveRoom({ ...room, name: 'Kitchen', condition: 'good', notes: '' });
  await addReportPhoto(renter, room);
  await confirmReport(professional, report.id);
  await confirmReport(renter, report.id);
  return report;
}

async function payRent({ renter, professional }, tenancy) {
  const [payment] = await pullPayments(renter, tenancy);
  const receiptDocument = await createDocument(renter);
  await renter.api.tenancies.attachReceipt({ paymentId: payment.id, documentId: receiptDocument.id });
  return { payment, receiptDocument, ledgerEntryId: await recordAmount(professional, payment) };
}

async function endTenancy({ renter, professional }, { id }) {
  await renter.api.tenancies.requestMoveOut({ id, moveOutDate: '2027-06-30' });
  await professional.api.tenancies.recordMoveOut({ id, moveOutDate: '2027-06-30' });
  const deductions = [{ label: 'Cleaning', amount: 9_000 }];
  await professional.api.tenancies.setDeductions({ id, deductions, arrearsDeduction: 0 });
  await renter.api.tenancies.acceptDeductions({ id, revision: 1 });
  await professional.api.tenancies.returnDeposit({ id, returnedDate: '2027-01-08' });
}

/** Goes from a new listing to the returned deposit, and returns the records that the server acknowledged. */
export async function runJourney(parties) {
  const search = await findListing(parties);
  const rental = await rentListing(parties, search.listing);
  const report = await recordMoveIn(parties, rental.tenancy);
  const rent = await payRent(parties, rental.tenancy);
  await endTenancy(parties, rental.tenancy);
  return { ...search, ...rental, ...rent, report };
}
