import { randomUUID } from 'node:crypto';
import { fillField, pickDate, pressControl } from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { createImage } from '@rental/server/testing/factories/documents';
import { createTenancy, recordAmount } from '@rental/server/testing/factories/tenancies';
import { setCurrentTime } from '@rental/server/testing/test-server';
import { screen, waitFor } from '@testing-library/react-native';

const FEBRUARY_RENT = /^Rent, 1 Feb – 28 Feb/;

let professional, renter, tenancy, payments;

beforeEach(async () => {
  const offer = { startDate: '2027-02-01', endDate: '2028-01-31', rent: 100_000, deposit: 200_000, dueDay: 1 };
  ({ professional, renter, tenancy, payments } = await createTenancy({ offer }));
});

async function openTenancy() {
  await renderApp({ user: professional, path: '/tenancies' });
  await pressControl('Rita Okafor');
}

test('the Tenancies tab names the oldest overdue date', async () => {
  await setCurrentTime('2027-03-10T12:00:00.000Z');

  await renderApp({ user: professional, path: '/tenancies' });

  expect(await screen.findByText('Overdue: 1 Feb 2027')).toBeOnTheScreen();
});

test('one tap marks a payment as received', async () => {
  await openTenancy();

  await pressControl(/^Mark as received: Rent, 1 Feb/);

  expect(await screen.findByRole('progressbar', { name: '1 of 12 payments received' })).toBeOnTheScreen();
});

test('the owner records a partial, back-dated payment', async () => {
  await openTenancy();

  await pressControl('Record a payment');
  await fillField('Amount received', '400,50');
  await pickDate('Date received', '2027-01-05');
  await pressControl('Save payment');
  await pressControl(FEBRUARY_RENT);

  await screen.findByLabelText('Left to pay: €599.50');
  expect(await screen.findByRole('button', { name: 'Reverse €400.50 of 5 Jan 2027' })).toBeOnTheScreen();
});

test('a reversed amount is owed again', async () => {
  await recordAmount(professional, payments[0], { amount: 100_000 });
  await renderApp({ user: professional, path: `/payments/${payments[0].id}` });

  await pressControl('Reverse €1,000 of 8 Jan 2027');

  expect(await screen.findByLabelText('Left to pay: €1,000')).toBeOnTheScreen();
});

test('a new charge joins the schedule', async () => {
  await openTenancy();

  await pressControl('Add a charge');
  await fillField("What it's for", 'Spare key');
  await fillField('Amount', '24,50');
  await pressControl('Add charge');

  await screen.findByText('Next payment, due 22 Jan 2027');
  expect(await screen.findByRole('button', { name: 'Spare key' })).toHaveTextContent(/€24\.50/);
});

test('the owner cancels a mistaken charge', async () => {
  const charge = { id: randomUUID(), tenancyId: tenancy.id, note: 'Spare key', amount: 2_500, dueDate: '2027-01-20' };
  await professional.api.tenancies.addCharge(charge);
  await openTenancy();

  await pressControl('Spare key');
  await pressControl('Withdraw charge');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('the renter attaches a receipt', async () => {
  const device = await renderApp({ user: renter, path: '/home' });
  device.files.setNextPick([{ name: 'Transfer.jpg', content: await createImage() }]);

  await pressControl(FEBRUARY_RENT);
  await pressControl('Attach a receipt');
  await pressControl('Choose a file');

  expect(await screen.findByText('Sent 8 Jan 2027')).toBeOnTheScreen();
});

test.each([
  ['PDF statement', 'Rent statement 2027-01-08.pdf', '%PDF'],
  ['CSV', 'Rent statement 2027-01-08.csv', 'Date,Status'],
])('%s shares the file %s', async (control, name, text) => {
  const { files } = await renderApp({ user: renter, path: '/home' });

  await pressControl('All payments and statement');
  await pressControl(control);

  await waitFor(() => expect(files.sharedFiles).toMatchObject([{ name }]));
  expect(String(files.sharedFiles[0].content)).toContain(text);
});

test('Home shows the part of the deposit that is still due', async () => {
  await professional.api.tenancies.recordDeposit({ id: tenancy.id, heldAmount: 50_000, receivedDate: '2027-01-08' });

  await renderApp({ user: renter, path: '/home' });

  expect(await screen.findByRole('button', { name: 'Deposit due' })).toHaveTextContent(/€1,500/);
});

test('the owner records the deposit as held', async () => {
  await openTenancy();

  await pressControl('Deposit due');
  await pressControl('Record the deposit');
  await pressControl('Save');

  expect(await screen.findByText('€2,000 by 8 Jan 2027')).toBeOnTheScreen();
});

test('Home shows a payment as overdue without a connection', async () => {
  const device = await renderApp({ user: renter, path: '/home' });
  await screen.findByText('Next payment, due 1 Feb 2027');

  device.network.setState('offline');
  await setCurrentTime('2027-02-02T08:00:00.000Z');
  await pressControl('Profile');
  await pressControl('Home');

  expect(await screen.findByText('Total overdue')).toBeOnTheScreen();
});

describe('the dashboard on 10 February, with a second tenancy in yen', () => {
  beforeEach(async () => {
    await recordAmount(professional, payments[0], { amount: 40_000 });
    await createTenancy({
      professional,
      listing: { currency: 'JPY' },
      offer: { startDate: '2027-01-01', rent: 90_000 },
    });
    await setCurrentTime('2027-02-10T12:00:00.000Z');
    await renderApp({ user: professional });
  });

  test.each([
    ['EUR', 'February: €400 of €1,000 collected'],
    ['JPY', 'February: JP¥0 of JP¥90,000 collected'],
  ])('charts the rent in %s alone', async (currency, name) => {
    await pressControl(currency);

    expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
  });

  test('lists the oldest arrears first', async () => {
    const ages = await screen.findAllByText(/days late$/);

    expect(ages.map(({ props }) => props.children)).toEqual(['40 days late', '9 days late']);
  });
});
