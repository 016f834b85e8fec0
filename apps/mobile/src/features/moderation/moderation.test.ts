import { continueTo, fillField, pressControl, waitUntilTextIsGone } from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { createRenter, createUnverifiedProfessional, createVerifier } from '@rental/server/testing/factories/accounts';
import { createImage } from '@rental/server/testing/factories/documents';
import { createActiveListing } from '@rental/server/testing/factories/listings';
import { createReport } from '@rental/server/testing/factories/moderation';
import { createPendingVerification, createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';
import { setCurrentTime } from '@rental/server/testing/test-server';
import { screen } from '@testing-library/react-native';

let verifier;

beforeAll(async () => {
  verifier = await createVerifier();
});

async function createSubmitter(name) {
  const professional = await createUnverifiedProfessional(name);
  return { ...professional, verification: await createPendingVerification(professional) };
}

describe('a professional', () => {
  async function addPhoto(device, label) {
    device.files.setNextPick([{ name: 'photo.jpg', content: await createImage() }]);
    await pressControl(label);
    await pressControl('Take a photo');
    await screen.findByRole('button', { name: label, value: { text: 'Added. Tap to replace.' } });
  }

  async function createRejectedProfessional() {
    const professional = await createSubmitter();
    await verifier.api.moderation.rejectVerification({ id: professional.verification.id, reason: 'Wrong region' });
    return professional;
  }

  test('submits a verification in onboarding', async () => {
    const professional = await createUnverifiedProfessional('Ana Sousa');
    const device = await renderApp({ user: professional });

    await addPhoto(device, 'ID document');
    await addPhoto(device, 'Selfie');
    await continueTo('Add your licence');
    await addPhoto(device, 'Licence');
    await fillField('Licence number', 'AMI 4410');
    await fillField('Licensing region', 'Lisbon');
    await pressControl('Submit for review');

    await screen.findByText('Verification pending');
    expect(await pullRecords(professional, 'verifications')).toMatchObject([
      { legalName: 'Ana Sousa', licenceNumber: 'AMI 4410' },
    ]);
  });

  test('resubmits after a rejection without retyping', async () => {
    await renderApp({ user: await createRejectedProfessional() });

    await pressControl('See why and resubmit');
    await screen.findByText('Wrong region');
    await continueTo('Add your licence');
    await fillField('Licensing region', 'Brandenburg');
    await pressControl('Submit for review');

    expect(await screen.findByLabelText('Licensing region: Brandenburg')).toBeOnTheScreen();
  });

  test('is asked again for a file that was deleted since the rejection', async () => {
    const professional = await createRejectedProfessional();
    await professional.api.documents.delete({ id: professional.verification.selfieFileId });

    await renderApp({ user: professional, path: '/verification' });

    expect(await screen.findByText('Face the camera in good light')).toBeOnTheScreen();
  });
});

describe('a verifier', () => {
  test('continues from an approval to the next submission', async () => {
    await setCurrentTime('2027-01-09T12:00:00.000Z');
    const professional = await createSubmitter('Bea Lind');
    await createSubmitter('Carl Roth');
    await renderApp({ user: verifier });

    await pressControl('Bea Lind');
    await pressControl('Approve');
    await pressControl('Next submission');

    await screen.findByRole('heading', { name: 'Carl Roth' });
    expect(await pullRecords(professional, 'users')).toMatchObject([{ isVerified: true }]);
  });

  test('rejects with a common reason', async () => {
    const professional = await createSubmitter('Dan Moss');
    await renderApp({ user: verifier });

    await pressControl('Dan Moss');
    await pressControl('Reject');
    await pressControl('Face differs');
    await pressControl('Reject submission');

    await screen.findByText('Rejected');
    expect(await pullRecords(professional, 'verifications')).toMatchObject([
      { reason: "Your selfie doesn't match the photo on your ID." },
    ]);
  });

  test('views a file without storing the submission on the phone', async () => {
    await createSubmitter('Eva Marx');
    const device = await renderApp({ user: verifier });

    await pressControl('Eva Marx');
    await pressControl('Open Selfie');
    await screen.findByLabelText('Page 1 of 1');

    const database = await device.openDatabase();
    const rows = await database.query('SELECT data FROM record UNION ALL SELECT data FROM stored_value');
    expect(JSON.stringify(rows)).not.toContain('Eva Marx');
  });

  test('revokes a professional found by a search', async () => {
    const professional = await createVerifiedProfessional('Finn Öberg');
    await createVerifiedProfessional('Gus Hale');
    await renderApp({ user: verifier, path: '/professionals' });
    await screen.findByText('Gus Hale');

    await fillField('Name, licence or email', 'oberg');
    await waitUntilTextIsGone('Gus Hale');
    await pressControl('Finn Öberg');
    await pressControl('Revoke');
    await fillField('Reason', 'Licence withdrawn');
    await pressControl('Revoke verification');

    await screen.findByText('Revoked');
    expect(await pullRecords(professional, 'users')).toMatchObject([{ isVerified: false }]);
  });

  test('dismisses a report', async () => {
    await createReport(await createRenter(), await createActiveListing(await createVerifiedProfessional()));
    await renderApp({ user: verifier });

    await pressControl('Reports (1)');
    await pressControl('Scam or fraud');
    await pressControl('Dismiss');

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });
});

test('a renter reports a listing', async () => {
  const listing = await createActiveListing(await createVerifiedProfessional(), { title: 'Harbour studio' });
  await renderApp({ user: await createRenter(), path: `/listings/${listing.id}` });

  await pressControl('Report this listing');
  await pressControl('Misleading details');
  await pressControl('Send report');

  await screen.findByText(/A verifier will look into your report/);
  const { items } = await verifier.api.moderation.listOpenReports({ query: 'harbour' });
  expect(items).toMatchObject([{ subject: 'listing', reason: 'inaccurate' }]);
});
