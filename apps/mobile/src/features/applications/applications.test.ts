import { fillField, pickDate, pressControl, waitUntilTextIsGone } from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { createRenter } from '@rental/server/testing/factories/accounts';
import { createSubmittedApplication } from '@rental/server/testing/factories/applications';
import { createDocument, createImage } from '@rental/server/testing/factories/documents';
import { cityIds, createActiveListing } from '@rental/server/testing/factories/listings';
import { createRenterWithPreference } from '@rental/server/testing/factories/matches';
import { buildProfileFacts, createReadyRenter } from '@rental/server/testing/factories/profiles';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';
import { screen, waitFor } from '@testing-library/react-native';

let owner;
let listing;

beforeEach(async () => {
  owner = await createVerifiedProfessional();
  listing = await createActiveListing(owner, { rent: 140_000, currency: 'EUR' });
});

async function pressApply(renter) {
  const device = await renderApp({ user: renter, path: `/listings/${listing.id}` });
  await pressControl('Apply');
  return device;
}

async function createApplicant(facts) {
  return createSubmittedApplication(await createReadyRenter(facts), listing);
}

describe('a renter', () => {
  test('with a complete profile applies in 2 taps from Listing detail', async () => {
    await renderApp({ user: await createReadyRenter(), path: `/listings/${listing.id}` });

    await pressControl('Apply');
    await pressControl('Submit');

    await screen.findByText('Submitted');
    expect(await pullRecords(owner, 'applications')).toMatchObject([{ status: 'submitted' }]);
  });

  test("saves a national phone number with the device's country code", async () => {
    const renter = await createRenter();
    await renderApp({ user: renter, path: '/edit-profile' });

    await fillField('Phone', '0151 23456789');
    await pressControl('Save');
    await waitUntilTextIsGone('Personal details');

    expect(await pullRecords(renter, 'profiles')).toMatchObject([{ phone: '+49 1512 3456789' }]);
  });

  test("who searches abroad enters the income in the device's currency", async () => {
    const renter = await createRenterWithPreference({ cityId: cityIds.toronto, currency: 'CAD' });

    await renderApp({ user: renter, path: '/edit-profile' });

    expect(await screen.findByRole('button', { name: 'Currency' })).toHaveTextContent(/Euro/);
  });

  test('reaches the form after filling in a missing field', async () => {
    await pressApply(await createReadyRenter({ employer: '', bio: '' }));

    await pressControl('Employer or occupation');
    await screen.findByText('Work and income');
    await fillField('Employer or occupation', 'Student');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Submit', disabled: false })).toBeOnTheScreen();
  });

  test('reaches the form after adding a missing document', async () => {
    const renter = await createRenter();
    await renter.api.profiles.save(buildProfileFacts());
    await createDocument(renter, { category: 'id' });
    const device = await pressApply(renter);

    device.files.setNextPick([{ name: 'payslip.jpg', content: await createImage() }]);
    await pressControl('Proof of income');
    await pressControl('Choose a file');

    expect(await screen.findByRole('button', { name: 'Submit', disabled: false })).toBeOnTheScreen();
  });

  test("uses a guarantor's letter from the Vault as proof of income", async () => {
    const renter = await createRenter();
    await createDocument(renter, { category: 'reference', name: 'Guarantor letter' });
    await pressApply(renter);

    await pressControl('Proof of income');
    await pressControl('Guarantor letter');

    await waitUntilTextIsGone('Proof of income');
    expect(await pullRecords(renter, 'documents')).toMatchObject([{ category: 'income' }]);
  });

  test('finds the documents of the previous application attached', async () => {
    const renter = await createReadyRenter();
    const { id } = await createDocument(renter, { name: 'Credit report' });
    await createSubmittedApplication(renter, await createActiveListing(owner), {
      documentIds: [...renter.documentIds, id],
    });

    await pressApply(renter);

    expect(await screen.findByText('Credit report')).toBeOnTheScreen();
  });

  test('finds the latest income document attached', async () => {
    const renter = await createReadyRenter();
    await createDocument(renter, { category: 'income', name: 'December payslip' });

    await pressApply(renter);

    expect(await screen.findByText('December payslip')).toBeOnTheScreen();
    expect(screen.queryByText('Payslip')).toBeNull();
  });

  test('cannot submit while something required is missing', async () => {
    await pressApply(await createReadyRenter());

    await fillField('Current address', ' ');
    await pressControl('Remove Passport');

    expect(await screen.findByText('Still needed: Current address, ID document')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  test('cannot submit offline', async () => {
    const device = await pressApply(await createReadyRenter());
    await screen.findByRole('button', { name: 'Submit', disabled: false });

    device.network.setState('offline');

    expect(await screen.findByText("You're offline — try again when connected")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  test('submits a saved draft later', async () => {
    await pressApply(await createReadyRenter());
    await pickDate('Move-in date', '2027-04-15');
    await pressControl('Save and finish later');

    await pressControl('Apply');
    await pressControl('Submit');
    await screen.findByText('Submitted');

    expect(await pullRecords(owner, 'applications')).toMatchObject([{ moveIn: '2027-04-15' }]);
  });

  test("sees each application's status under Applications", async () => {
    const renter = await createReadyRenter();
    const { id } = await createSubmittedApplication(renter, listing);
    await owner.api.applications.shortlist({ id });

    await renderApp({ user: renter, path: '/applications' });

    expect(await screen.findByRole('button', { name: listing.title })).toHaveTextContent(/Shortlisted/);
  });

  test('keeps typed text when an attached document is deleted', async () => {
    const renter = await createReadyRenter();
    await pressApply(renter);
    await fillField('About you', 'I cycle to work.');

    await renter.api.documents.delete({ id: renter.documentIds[0] });

    await screen.findByText('Still needed: ID document');
    expect(screen.getByLabelText('About you')).toHaveDisplayValue('I cycle to work.');
  });

  test('withdraws an application that the listing leads to', async () => {
    const renter = await createReadyRenter();
    await createSubmittedApplication(renter, listing);
    await renderApp({ user: renter, path: `/listings/${listing.id}` });

    await pressControl('View application');
    await pressControl('Withdraw application');

    expect(await screen.findByText('You withdrew this application.')).toBeOnTheScreen();
  });
});

describe('a professional', () => {
  async function openApplicant() {
    const { id } = await createApplicant();
    await renderApp({ user: owner, path: `/applications/${id}` });
  }

  async function openApplicantList() {
    await createApplicant({ legalName: 'Ana Silva', monthlyIncome: 560_000 });
    await createApplicant({ legalName: 'Ben Silva', monthlyIncome: 900_000, incomeCurrency: 'JPY' });
    await createApplicant({ legalName: 'Cem Silva', monthlyIncome: 350_000 });
    await renderApp({ user: owner, path: `/my-listings/${listing.id}` });
    await pressControl('Compare applicants (3)');
  }

  test('marks an application as viewed by opening it', async () => {
    await openApplicant();

    expect(await screen.findByLabelText(/^Viewed: 8 Jan 2027/)).toBeOnTheScreen();
  });

  test('shortlists an applicant', async () => {
    await openApplicant();

    await pressControl('Shortlist');

    expect(await screen.findByText('Shortlisted')).toBeOnTheScreen();
  });

  test('keeps a private note', async () => {
    await openApplicant();

    await pressControl('Add a private note');
    await fillField('Note', 'Viewing on Friday');
    await pressControl('Save');
    await waitUntilTextIsGone('Only you can see this.');

    expect(screen.getByRole('button', { name: 'Private note' })).toHaveTextContent(/Viewing on Friday/);
  });

  test('sorts applicants by income, with other currencies last', async () => {
    await openApplicantList();

    await pressControl('Sort by');
    await pressControl('Income');

    await waitFor(() => {
      const incomeTexts = screen.getAllByText(/(× the rent|JP¥900,000)$/).map((text) => text.props.children);
      expect(incomeTexts).toEqual(['4× the rent', '2.5× the rent', 'JP¥900,000']);
    });
  });

  test('steps to the next applicant after declining one', async () => {
    await openApplicantList();
    await pressControl('Cem Silva');
    await pressControl('Decline');
    await screen.findByText('Declined');

    await pressControl('Next applicant');

    expect(await screen.findByRole('heading', { name: 'Ben Silva' })).toBeOnTheScreen();
  });

  test('shortlists all applicants at once', async () => {
    await openApplicantList();

    await pressControl('Select');
    await pressControl('Select all');
    await pressControl('Shortlist');

    expect(await screen.findByRole('radio', { name: 'Shortlist (3)' })).toBeOnTheScreen();
  });

  test('declines several applicants at once', async () => {
    await openApplicantList();

    await pressControl('Select');
    await pressControl('Ben Silva');
    await pressControl('Cem Silva');
    await pressControl('Decline');
    await waitUntilTextIsGone(/(Ben|Cem) Silva/);

    expect(await screen.findByRole('button', { name: 'Ana Silva' })).toBeOnTheScreen();
  });
});
