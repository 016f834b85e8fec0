import { fillField, pressControl, waitUntilTextIsGone } from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { createApplicationScenario } from '@rental/server/testing/factories/applications';
import { createLeaseScenario } from '@rental/server/testing/factories/leases';
import { createActiveListing } from '@rental/server/testing/factories/listings';
import { createReadyRenter } from '@rental/server/testing/factories/profiles';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';
import { setCurrentTime } from '@rental/server/testing/test-server';
import { screen } from '@testing-library/react-native';

async function switchPhone(options) {
  await screen.unmount();
  await renderApp(options);
}

async function signWithTypedName() {
  await pressControl('Sign');
  await pressControl('Type');
  await pressControl('I agree to electronic signatures and records');
  await pressControl('Confirm and sign');
}

test('check 5: applying with 5 of 9 profile fields lists the missing ones', async () => {
  const listing = await createActiveListing(await createVerifiedProfessional());
  const renter = await createReadyRenter({ phone: '', employer: '', monthlyIncome: null, bio: '' });
  await renderApp({ user: renter, path: `/listings/${listing.id}` });

  await pressControl('Apply');

  await screen.findByRole('heading', { name: 'Missing from your profile' });
  for (const name of ['Phone', 'Employer or occupation', 'Monthly income', 'About you']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  expect(screen.queryByRole('button', { name: 'Legal name' })).toBeNull();
});

test('check 6: a pre-filled application shows as submitted on both sides', async () => {
  const professional = await createVerifiedProfessional();
  const listing = await createActiveListing(professional);
  await renderApp({ user: await createReadyRenter({ employer: 'Teacher' }), path: `/listings/${listing.id}` });

  await pressControl('Apply');
  expect(await screen.findByLabelText('Employer or occupation')).toHaveDisplayValue('Teacher');
  await pressControl('Submit');
  expect(await screen.findByText('Submitted')).toBeOnTheScreen();

  await switchPhone({ user: professional });
  expect(await screen.findByRole('button', { name: 'Rita Okafor' })).toHaveTextContent(/Submitted/);
});

test('check 7: the professional still sees the original income after the renter edits it', async () => {
  const { renter, professional, application } = await createApplicationScenario();
  await renderApp({ user: renter, path: '/edit-profile' });

  await fillField('Monthly income', '9000');
  await pressControl('Save');
  await waitUntilTextIsGone('Work and income');
  await switchPhone({ user: professional, path: `/applications/${application.id}` });

  expect(await pullRecords(renter, 'profiles')).toMatchObject([{ monthlyIncome: 900_000 }]);
  expect(await screen.findByLabelText('Monthly income: €4,200')).toBeOnTheScreen();
});

test('check 8: both signatures create a tenancy with monthly payments and let the listing', async () => {
  const { renter, professional, listing, lease } = await createLeaseScenario({
    offer: { startDate: '2027-02-01', endDate: '2028-01-31' },
  });
  await renderApp({ user: renter, path: `/leases/${lease.id}` });

  await signWithTypedName();
  await screen.findByText("You've signed. Waiting for Paul Weber to sign.");
  await switchPhone({ user: professional });
  await pressControl('Rita Okafor');
  await signWithTypedName();

  await pressControl('See payments');
  expect(await screen.findByRole('progressbar', { name: '0 of 12 payments received' })).toBeOnTheScreen();
  await switchPhone({ user: professional, path: '/listings' });
  expect(await screen.findByRole('button', { name: listing.title })).toHaveTextContent(/Let/);
});

test('check 9: a payment past its due date shows as overdue on Home', async () => {
  const { renter } = await createTenancy({ offer: { startDate: '2027-02-01', dueDay: 1 } });
  await setCurrentTime('2027-02-02T08:00:00.000Z');

  await renderApp({ user: renter, path: '/home' });

  expect(await screen.findAllByText('Overdue')).toHaveLength(1);
});
