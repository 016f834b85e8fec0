import type pg from 'pg';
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
  const lockClient = await pool.connect();
  try {
    await lockClient.query("SELECT pg_advisory_lock(hashtext('prepare-database'))");
    await migrateDatabase(pool, logger);
    await importCities(createDatabase(pool), cities);
  } finally {
    // Destroying the connection releases the lock.
    lockClient.release(true);
  }
}
