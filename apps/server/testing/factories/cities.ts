import type { City } from '@rental/domain/cities';
import { getTestServer } from '../test-server.ts';

let usedCityCount = 0;

/** Returns another German city on each call, so that the listings of one test never match in the next. */
export function findUnusedCity(): Promise<City> {
  usedCityCount += 1;
  return getTestServer()
    .context.database.selectFrom('city')
    .selectAll()
    .where('country', '=', 'DE')
    .orderBy('population')
    .offset(usedCityCount)
    .executeTakeFirstOrThrow();
}
