import { cityIds } from '@rental/server/testing/factories/listings';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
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

test("PostgreSQL knows every city's time zone", async () => {
  const { rows } = await getTestServer().context.pool.query(
    'SELECT time_zone FROM city EXCEPT SELECT name FROM pg_timezone_names',
  );

  expect(rows).toHaveLength(0);
});
