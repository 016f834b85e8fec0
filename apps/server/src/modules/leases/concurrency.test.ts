import { createVerifier } from '@rental/server/testing/factories/accounts';
import { createApplicationScenario, createSubmittedApplication } from '@rental/server/testing/factories/applications';
import { createLeaseScenario, createSentLease, signLease } from '@rental/server/testing/factories/leases';
import { createReadyRenter } from '@rental/server/testing/factories/profiles';
import { pullRecords } from '@rental/server/testing/pull-records';

const ROUNDS = [1, 2, 3, 4];

async function collectErrorCodes(requests) {
  const results = await Promise.allSettled(requests);
  return results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.code);
}

async function createRenterSignedScenario() {
  const scenario = await createLeaseScenario();
  await signLease(scenario.renter, scenario.lease);
  return scenario;
}

test('concurrent offers to two applicants leave one pending lease', async () => {
  const { professional, listing, application } = await createApplicationScenario();
  const otherApplication = await createSubmittedApplication(await createReadyRenter(), listing);

  const errorCodes = await collectErrorCodes([
    createSentLease(professional, application),
    createSentLease(professional, otherApplication),
  ]);

  expect(errorCodes).toEqual(['LEASE_ALREADY_PENDING']);
});

test('concurrent countersignatures create one tenancy', async () => {
  const { professional, lease } = await createRenterSignedScenario();

  await Promise.all(Array.from({ length: 6 }, () => signLease(professional, lease)));

  expect(await pullRecords(professional, 'tenancies')).toHaveLength(1);
});

test.each(ROUNDS)('only one of a countersignature and a withdrawal succeeds (round %i)', async () => {
  const { professional, renter, application, lease } = await createRenterSignedScenario();

  const errorCodes = await collectErrorCodes([
    signLease(professional, lease),
    renter.api.applications.withdraw({ id: application.id }),
  ]);

  expect(errorCodes).toEqual(['INVALID_STATE']);
});

// PostgreSQL resolves a deadlock by aborting a transaction, which the API reports as an internal error.
test.each(ROUNDS)('requests that cross between two listings do not deadlock (round %i)', async () => {
  const [first, second, verifier] = await Promise.all([
    createRenterSignedScenario(),
    createRenterSignedScenario(),
    createVerifier(),
  ]);
  const sendRequests = ({ professional, renter, listing, application, lease }, otherRenter) => [
    createSubmittedApplication(otherRenter, listing, { legalName: 'Rita Weber' }),
    signLease(professional, lease),
    renter.api.applications.withdraw({ id: application.id }),
    renter.api.documents.delete({ id: renter.documentIds[0] }),
    verifier.api.moderation.revokeVerification({ id: professional.verificationId, reason: 'Licence expired' }),
  ];

  const errorCodes = await collectErrorCodes([
    ...sendRequests(first, second.renter),
    ...sendRequests(second, first.renter),
  ]);

  expect(errorCodes).not.toContain('INTERNAL_SERVER_ERROR');
});
