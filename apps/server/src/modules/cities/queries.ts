import type { City } from '@rental/domain/cities';
import { sql, type RawBuilder } from 'kysely';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import { createSearchKey } from './search-key.ts';

const LARGEST_CITY_COUNT = 8;
const MAX_RESULT_COUNT = 40;
const EXACT_MATCH_WEIGHT = 100;

/** Selects the `City` whose id is in `cityIdColumn`, as part of another record. */
export function selectCity(cityIdColumn: string): RawBuilder<City> {
  return sql`(
    SELECT json_build_object('id', id, 'name', name, 'region', region, 'country', country, 'timeZone', time_zone)
    FROM city WHERE city.id = ${sql.ref(cityIdColumn)}
  )`;
}

export async function assertCityExists(database: Database, cityId: number): Promise<void> {
  if (!(await database.selectFrom('city').select('id').where('id', '=', cityId).executeTakeFirst())) {
    throw new ApiError('BAD_REQUEST', `cityId must be the GeoNames id of a city, received ${cityId}`);
  }
}

export function findLargestCities(database: Database, country: string): Promise<City[]> {
  return database
    .selectFrom('city')
    .selectAll()
    .where('country', '=', country)
    .orderBy('population', 'desc')
    .limit(LARGEST_CITY_COUNT)
    .execute();
}

/** Finds the cities that have a name starting with `query`, in any language. A region may follow a comma. */
export async function searchCities(database: Database, country: string, query: string): Promise<City[]> {
  const [searchKey = '', regionKey = ''] = query.split(',').map(createSearchKey);
  if (searchKey === '') {
    return [];
  }
  const score = sql<number>`max(weight::bigint * CASE WHEN search_key = ${searchKey} THEN ${EXACT_MATCH_WEIGHT} ELSE 1 END)`;
  const matches = database
    .selectFrom('cityName')
    .select(['cityId', score.as('score')])
    .where('country', '=', country)
    .where('searchKey', 'like', `${searchKey}%`)
    .groupBy('cityId')
    .orderBy('score', 'desc')
    .limit(MAX_RESULT_COUNT);
  const cities = await database
    .selectFrom(matches.as('match'))
    .innerJoin('city', 'city.id', 'match.cityId')
    .selectAll('city')
    .orderBy('match.score', 'desc')
    .execute();
  const isInRegion = (city: City): boolean => createSearchKey(city.region).startsWith(regionKey);
  return [...cities.filter(isInRegion), ...cities.filter((city) => !isInRegion(city))];
}

export function findCities(database: Database, cityIds: number[]): Promise<City[]> {
  return database
    .selectFrom('city')
    .selectAll()
    .where('id', '=', sql<number>`ANY(${cityIds}::bigint[])`)
    .execute();
}
