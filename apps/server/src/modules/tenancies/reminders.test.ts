import { cityIds } from '@rental/server/testing/factories/listings';
import { createTenancy, recordAmount } from '@rental/server/testing/factories/tenancies';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer, setCurrentTime } from '@rental/server/testing/test-server';

const offer = { startDate: '2027-02-01', dueDay: 1, rent: 100_000 };

async function runJobAt(instant) {
  await setCurrentTime(instant);
  await getTestServer().runScheduledJob('send-payment-reminders');
}

async function pullReminderTypes(user) {
  const types = (await pullRecords(user, 'notifications')).map(({ type }) => type);
  return types.filter((type) => ['payment_due_soon', 'payment_overdue'].includes(type));
}

test.each([
  ['auckland', '2027-01-28T19:15:00.000Z', []],
  ['auckland', '2027-01-28T20:15:00.000Z', ['payment_due_soon']],
  ['toronto', '2027-01-29T10:15:00.000Z', []],
  ['toronto', '2027-02-01T17:15:00.000Z', []],
  ['toronto', '2027-02-03T00:15:00.000Z', ['payment_overdue']],
  ['toronto', '2027-02-03T01:15:00.000Z', []],
])('for rent due on 1 February in %s, the job at %s sends %j', async (city, instant, expectedTypes) => {
  const { renter } = await createTenancy({ listing: { cityId: cityIds[city] }, offer });

  await runJobAt(instant);

  expect(await pullReminderTypes(renter)).toEqual(expectedTypes);
});

test('a reminder goes out once', async () => {
  const { renter } = await createTenancy({ offer });

  await runJobAt('2027-01-29T10:15:00.000Z');
  await runJobAt('2027-01-29T11:15:00.000Z');

  expect(await pullReminderTypes(renter)).toEqual(['payment_due_soon']);
});

test('payments with one due date share a reminder', async () => {
  const fees = [{ label: 'Keys', amount: 500, frequency: 'one_time' }];
  const { renter } = await createTenancy({ listing: { fees }, offer });

  await runJobAt('2027-01-29T10:15:00.000Z');

  expect(await pullReminderTypes(renter)).toEqual(['payment_due_soon']);
});

test.each([
  [99_999, ['payment_overdue']],
  [100_000, []],
])('with %i of 100000 received, the owner gets %j on the first overdue day', async (amount, expectedTypes) => {
  const { professional, payments } = await createTenancy({ offer });
  await recordAmount(professional, payments[0], { amount });

  await runJobAt('2027-02-02T10:15:00.000Z');

  expect(await pullReminderTypes(professional)).toEqual(expectedTypes);
});
