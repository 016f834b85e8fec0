import { fillField, pickDate, pressControl } from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { createEndingTenancy, createTenancy, recordAmount } from '@rental/server/testing/factories/tenancies';
import { pullRecords } from '@rental/server/testing/pull-records';
import { setCurrentTime } from '@rental/server/testing/test-server';
import { screen, waitFor } from '@testing-library/react-native';

const offer = { startDate: '2027-02-01', rent: 100_000, deposit: 200_000, dueDay: 1 };

let professional, renter, tenancy, payments;

function openTenancy() {
  return renderApp({ user: professional, path: `/tenancies/${tenancy.id}` });
}

test("the owner confirms the renter's request to move out", async () => {
  ({ professional, renter, tenancy } = await createTenancy({ offer }));
  await renderApp({ user: renter, path: '/home' });
  await pressControl('Ask to move out');
  await pickDate('Last day', '2027-04-15');
  await screen.findByText('The last rent will be €500, for 1 Apr 2027 – 15 Apr 2027.');
  await pressControl('Send request');
  await screen.findByText(/^You asked to move out on 15 Apr 2027/);
  await screen.unmount();

  await openTenancy();
  await pressControl('Review');
  await pressControl('Set the date');

  expect(await screen.findByRole('progressbar', { name: '0 of 3 payments received' })).toBeOnTheScreen();
});

describe('after a move-out on 31 March with half of the last rent unpaid', () => {
  beforeEach(async () => {
    await setCurrentTime('2027-04-02T12:00:00.000Z');
    ({ professional, renter, tenancy, payments } = await createEndingTenancy({ offer }));
    await recordAmount(professional, payments[0], { amount: 100_000 });
    await recordAmount(professional, payments[1], { amount: 50_000 });
  });

  test('the owner returns the deposit less the arrears and a deduction', async () => {
    await openTenancy();

    await pressControl('Deposit held');
    await pressControl('Make deductions');
    await pressControl('Add a deduction');
    await fillField("What it's for", 'Cleaning');
    await fillField('Amount', '90');
    await pressControl('Send to the renter');
    await pressControl('Record the return');
    await pressControl('Mark as returned');

    await screen.findByLabelText('Returned to Rita Okafor: 2 Apr 2027');
    expect(await screen.findByLabelText('Back to the renter: €1,410')).toBeOnTheScreen();
  });

  test('the owner refunds the credit that an earlier date leaves', async () => {
    await openTenancy();

    await pressControl('Change the move-out date');
    await pickDate('Last day', '2027-02-28');
    await pressControl('Set the date');
    await screen.findByText('In credit');
    await pressControl('Record a refund');
    await pressControl('Save refund');

    expect(await screen.findByText('Nothing more to pay')).toBeOnTheScreen();
  });

  test('the owner publishes the listing again, available from today', async () => {
    await openTenancy();

    await pressControl('List this home again');
    await pressControl('Let again');
    await pressControl('Publish');

    await waitFor(async () =>
      expect(await pullRecords(professional, 'listings')).toMatchObject([
        { status: 'active', availableFrom: '2027-04-02' },
      ]),
    );
  });

  describe('and a proposed deduction', () => {
    beforeEach(async () => {
      const deductions = [{ label: 'Cleaning', amount: 9_000 }];
      await professional.api.tenancies.setDeductions({ id: tenancy.id, deductions, arrearsDeduction: 0 });
      await renderApp({ user: renter, path: '/home' });
      await pressControl('Deposit held');
    });

    test('the renter accepts it', async () => {
      await pressControl('Accept');

      expect(await screen.findByText('Deductions accepted')).toBeOnTheScreen();
    });

    test('the renter disputes it with a reason', async () => {
      await pressControl('Dispute');
      await fillField('What do you disagree with?', 'It was clean.');
      await pressControl('Send dispute');

      expect(await screen.findByText('Rita Okafor: “It was clean.”')).toBeOnTheScreen();
    });
  });
});
