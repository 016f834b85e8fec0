import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { createDatabaseIfMissing, dropDatabasesWithPrefix, getDatabaseUrl } from '../dev/local-database.ts';
import { createPool } from '../src/infrastructure/database/connection.ts';
import { createLogger } from '../src/infrastructure/logger.ts';
import { readGeoNamesCities } from '../src/modules/cities/geonames.ts';
import { prepareDatabase } from '../src/prepare-database.ts';

// Every test file clones the template, so it holds only the larger cities.
const MIN_CITY_POPULATION = 100_000;

/** Creates the migrated database that test servers clone. Returns a function that drops it and its clones. */
export async function createTemplateDatabase(): Promise<() => Promise<void>> {
  const databaseName = `rental_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(databaseName);
  const logger = createLogger('error');
  const pool = createPool(getDatabaseUrl(databaseName), logger);
  const cities = Readable.from(readGeoNamesCities()).filter((city) => city.population >= MIN_CITY_POPULATION);
  await prepareDatabase({ pool, logger }, cities).finally(() => pool.end());

  process.env.TEST_TEMPLATE_DATABASE = databaseName;
  return () => dropDatabasesWithPrefix(databaseName);
}
