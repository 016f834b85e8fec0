import { cityIds } from '@rental/server/testing/factories/listings';
import { createTenancy, pullPayments } from '@rental/server/testing/factories/tenancies';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer, setCurrentTime } from '@rental/server/testing/test-server';

test.each([
  ['auckland', '2027-03-31T11:05:00.000Z', 'ended'],
  ['toronto', '2027-04-01T03:05:00.000Z', 'active'],
])('a tenancy in %s whose last day is 31 March is, at %s, %s', async (city, instant, status) => {
  const { renter } = await createTenancy({ listing: { cityId: cityIds[city] }, offer: { endDate: '2027-03-31' } });
  await setCurrentTime(instant);

  await getTestServer().runScheduledJob('end-expired-tenancies');

  expect(await pullRecords(renter, 'tenancies')).toMatchObject([{ status }]);
});

test('an open-ended schedule is kept 12 months ahead', async () => {
  await setCurrentTime('2027-01-08T12:10:00.000Z');
  const { renter, tenancy, payments } = await createTenancy({ offer: { startDate: '2027-02-01', endDate: null } });
  await setCurrentTime('2027-03-02T12:10:00.000Z');

  await getTestServer().runScheduledJob('extend-rent-schedules');

  expect(await pullPayments(renter, tenancy)).toMatchObject([
    ...payments,
    { dueDate: '2028-02-01' },
    { dueDate: '2028-03-01' },
  ]);
});

test("PostgreSQL knows every city's time zone", async () => {
  const { rows } = await getTestServer().context.pool.query(
    'SELECT time_zone FROM city EXCEPT SELECT name FROM pg_timezone_names',
  );

  expect(rows).toHaveLength(0);
});
