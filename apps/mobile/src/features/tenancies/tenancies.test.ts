import { fillField, pressControl } from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { setCurrentTime } from '@rental/server/testing/test-server';
import { screen } from '@testing-library/react-native';

let scenario;

beforeEach(async () => {
  scenario = await createTenancy({ offer: { startDate: '2027-02-01', endDate: '2028-01-31', dueDay: 1 } });
});

async function openTenancy() {
  await renderApp({ user: scenario.professional, path: '/tenancies' });
  await pressControl('Rita Okafor');
}

test('the Tenancies tab names the oldest overdue date', async () => {
  await setCurrentTime('2027-03-10T12:00:00.000Z');

  await renderApp({ user: scenario.professional, path: '/tenancies' });

  expect(await screen.findByText('Overdue: 1 Feb 2027')).toBeOnTheScreen();
});

test('one tap marks a payment as received', async () => {
  await openTenancy();

  await pressControl(/^Mark as received: Rent, 1 Feb/);

  expect(await screen.findByRole('progressbar', { name: '1 of 12 payments received' })).toBeOnTheScreen();
});

test('a new charge joins the schedule', async () => {
  await openTenancy();

  await pressControl('Add a charge');
  await fillField("What it's for", 'Spare key');
  await fillField('Amount', '24,50');
  await pressControl('Add charge');

  expect(await screen.findByText('Next payment, due 22 Jan 2027')).toBeOnTheScreen();
  expect(await screen.findByText('Spare key')).toBeOnTheScreen();
});

test('Home shows a payment as overdue without a connection', async () => {
  const device = await renderApp({ user: scenario.renter, path: '/home' });
  await screen.findByText('Next payment, due 1 Feb 2027');

  device.network.setState('offline');
  await setCurrentTime('2027-02-02T08:00:00.000Z');
  await pressControl('Profile');
  await pressControl('Home');

  expect(await screen.findByText('Total overdue')).toBeOnTheScreen();
});
