import { sql } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { GeoNamesCity } from './geonames.ts';
import { createSearchKey } from './search-key.ts';

const BATCH_SIZE = 5000;
// Ranks a city's own name above the nicknames and historical names of larger cities.
const PRIMARY_NAME_WEIGHT = 10;

function createNameRows(city: GeoNamesCity): object[] {
  const primaryKey = createSearchKey(city.name);
  const searchKeys = new Set([primaryKey, ...city.alternateNames.map(createSearchKey)].filter(Boolean));
  return [...searchKeys].map((searchKey) => ({
    country: city.country,
    search_key: searchKey,
    city_id: city.id,
    weight: (city.population + 1) * (searchKey === primaryKey ? PRIMARY_NAME_WEIGHT : 1),
  }));
}

async function insertCities(transaction: Transaction, cities: GeoNamesCity[]): Promise<void> {
  const cityRows = JSON.stringify(cities.map((city) => ({ ...city, time_zone: city.timeZone })));
  const nameRows = JSON.stringify(cities.flatMap(createNameRows));
  await sql`
    WITH inserted_city AS (INSERT INTO city SELECT * FROM json_populate_recordset(NULL::city, ${cityRows}))
    INSERT INTO city_name SELECT * FROM json_populate_recordset(NULL::city_name, ${nameRows})
  `.execute(transaction);
}

/** Fills the city tables if they are empty. */
export async function importCities(database: Database, cities: AsyncIterable<GeoNamesCity>): Promise<void> {
  if (await database.selectFrom('city').select('id').limit(1).executeTakeFirst()) {
    return;
  }
  await database.transaction().execute(async (transaction) => {
    let batch: GeoNamesCity[] = [];
    for await (const city of cities) {
      batch.push(city);
      if (batch.length === BATCH_SIZE) {
        await insertCities(transaction, batch);
        batch = [];
      }
    }
    await insertCities(transaction, batch);
  });
  await sql`VACUUM ANALYZE city, city_name`.execute(database);
}
