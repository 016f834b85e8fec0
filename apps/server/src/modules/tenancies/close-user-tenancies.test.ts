import { requestCode } from '@rental/server/testing/factories/accounts';
import { createTenancy, pullPayments, recordAmount } from '@rental/server/testing/factories/tenancies';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer, setCurrentTime } from '@rental/server/testing/test-server';

let professional, tenancy;

async function pullNotificationTypes() {
  return (await pullRecords(professional, 'notifications')).map(({ type }) => type);
}

describe("deleting the renter's account on 1 March", () => {
  beforeEach(async () => {
    await setCurrentTime('2027-03-01T12:00:00.000Z');
    const scenario = await createTenancy({ offer: { startDate: '2027-02-01', endDate: '2027-04-30', rent: 100_000 } });
    ({ professional, tenancy } = scenario);
    await recordAmount(professional, scenario.payments[0], { amount: 40_000 });
    const { api, email } = scenario.renter;
    await api.privacy.deleteAccount({ code: await requestCode(email, 'delete_account') });
  });

  test('ends the tenancy', async () => {
    expect(await pullRecords(professional, 'tenancies')).toMatchObject([{ status: 'ended', closedDate: '2027-03-01' }]);
  });

  test('leaves the owner the rent of the periods that have begun', async () => {
    expect((await pullPayments(professional, tenancy)).map(({ balance }) => balance)).toEqual([60_000, 100_000, 0]);
  });

  test('notifies the owner', async () => {
    expect(await pullNotificationTypes()).toContain('tenancy_closed');
  });

  test('stops the reminders', async () => {
    await setCurrentTime('2027-03-02T12:15:00.000Z');

    await getTestServer().runScheduledJob('send-payment-reminders');

    expect(await pullNotificationTypes()).not.toContain('payment_overdue');
  });
});
