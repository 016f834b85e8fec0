import { createRenter } from '@rental/server/testing/factories/accounts';

let renter;

beforeAll(async () => {
  renter = await createRenter();
});

test.each([
  ['DE', 'München', 'Munich'],
  ['DE', 'muenchen', 'Munich'],
  ['DE', 'MUNICH ', 'Munich'],
  ['DE', 'ber', 'Berlin'],
  ['PL', 'Łódź', 'Łódź'],
  ['PL', 'lodz', 'Łódź'],
  ['JP', '東京', 'Tokyo'],
  ['GR', 'ΑΘΗΝΑ', 'Athens'],
  ['BR', 'sao-paulo', 'São Paulo'],
])('in %s, %j finds %s first', async (country, query, expectedName) => {
  const [city] = await renter.api.cities.search({ country, query });

  expect(city.name).toBe(expectedName);
});

test('cities of one name differ by region', async () => {
  const cities = await renter.api.cities.search({ country: 'US', query: 'Springfield' });

  expect(cities.map((city) => city.region)).toEqual(expect.arrayContaining(['Illinois', 'Missouri']));
});

test('a region after a comma comes first', async () => {
  const [city] = await renter.api.cities.search({ country: 'US', query: 'Springfield, Illinois' });

  expect(city.region).toBe('Illinois');
});

test('a SQL wildcard matches nothing', async () => {
  expect(await renter.api.cities.search({ country: 'DE', query: '%' })).toEqual([]);
});

test("a blank query lists the country's largest cities", async () => {
  const cities = await renter.api.cities.search({ country: 'DE', query: ' ' });

  expect(cities.slice(0, 3).map((city) => city.name)).toEqual(['Berlin', 'Hamburg', 'Munich']);
});
