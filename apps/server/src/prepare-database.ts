import type pg from 'pg';
import { runWithAdvisoryLock } from './infrastructure/database/advisory-lock.ts';
import { createDatabase } from './infrastructure/database/connection.ts';
import { migrateDatabase } from './infrastructure/database/migrate.ts';
import type { Logger } from './infrastructure/logger.ts';
import { readGeoNamesCities, type GeoNamesCity } from './modules/cities/geonames.ts';
import { importCities } from './modules/cities/import-cities.ts';

/** Migrates the database and loads the cities. Processes that start together take turns. */
export async function prepareDatabase(
  { pool, logger }: { pool: pg.Pool; logger: Logger },
  cities: AsyncIterable<GeoNamesCity> = readGeoNamesCities(),
): Promise<void> {
  await runWithAdvisoryLock(pool, 'prepare-database', async () => {
    await migrateDatabase(pool, logger);
    await importCities(createDatabase(pool), cities);
  });
}
