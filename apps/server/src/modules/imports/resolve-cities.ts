import type { City } from '@rental/domain/cities';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection.ts';
import { findCities } from '../cities/queries.ts';
import { createSearchKey } from '../cities/search-key.ts';
import { shortenText, type Question } from './cells/cell.ts';
import type { CityName } from './table/convert-row.ts';

const MAX_OFFERED_CITY_COUNT = 6;

/** Has exactly one of its two fields. */
export interface CityResolution {
  cityId?: number;
  question?: Question;
}

export function getCityQuestionId({ country, name, region, cityId }: CityName): string {
  return ['city', country, name, region, cityId].filter(Boolean).join(':').toLowerCase();
}

/** A region may have its own column, or follow the name after a comma. */
function getSearchKeys({ name, region }: CityName): { nameKey: string; regionKey: string } {
  const [nameKey = '', regionKey = ''] = `${name},${region}`.split(',').map(createSearchKey);
  return { nameKey, regionKey };
}

/** Returns the cities that have each name, largest first, keyed by the name's index. */
async function findNamesakes(database: Database, cityNames: CityName[]): Promise<Map<number, City[]>> {
  const countries = cityNames.map(({ country }) => country);
  const nameKeys = cityNames.map((cityName) => getSearchKeys(cityName).nameKey);
  const { rows } = await sql<City & { nameIndex: number }>`
    SELECT city.*, position - 1 AS name_index
    FROM unnest(${countries}::text[], ${nameKeys}::text[]) WITH ORDINALITY AS input (country, search_key, position)
    JOIN city_name USING (country, search_key)
    JOIN city ON city.id = city_id
    ORDER BY population DESC, id
  `.execute(database);
  return Map.groupBy(rows, ({ nameIndex }) => nameIndex);
}

function selectCandidates(cityName: CityName, namesakes: City[]): City[] {
  const { nameKey, regionKey } = getSearchKeys(cityName);
  const identifiedCity = namesakes.find(({ id }) => id === cityName.cityId);
  if (identifiedCity) {
    return [identifiedCity];
  }
  const citiesInRegion = namesakes.filter(({ region }) => regionKey !== '' && createSearchKey(region) === regionKey);
  const cities = citiesInRegion.length > 0 ? citiesInRegion : namesakes;
  // An alternate name competes with a city's own name only if it belongs to a larger city.
  const hasOwnName = ({ name }: City): boolean => createSearchKey(name) === nameKey;
  const ownNameIndex = cities.findIndex(hasOwnName);
  return ownNameIndex === -1 ? cities : cities.filter((city, index) => index < ownNameIndex || hasOwnName(city));
}

/** Finds the one city for each name, or the question to ask about it. The result is keyed by `getCityQuestionId`. */
export async function resolveCities(
  database: Database,
  cityNames: CityName[],
  answers: Record<string, string>,
): Promise<Map<string, CityResolution>> {
  const uniqueNames = [...new Map(cityNames.map((cityName) => [getCityQuestionId(cityName), cityName])).values()];
  const namesakes = await findNamesakes(database, uniqueNames);
  // An id counts on its own only without a name, so that editing the city of an exported row takes effect.
  const chosenIds = uniqueNames.map((cityName) =>
    Number(answers[getCityQuestionId(cityName)] ?? (cityName.name ? 0 : cityName.cityId)),
  );
  const chosenCities = await findCities(database, chosenIds.filter(Number.isSafeInteger));
  const existingIds = new Set(chosenCities.map(({ id }) => id));

  function resolveCity(cityName: CityName, index: number): CityResolution {
    const chosenId = chosenIds[index];
    if (chosenId && existingIds.has(chosenId)) {
      return { cityId: chosenId };
    }
    const cities = selectCandidates(cityName, namesakes.get(index) ?? []).slice(0, MAX_OFFERED_CITY_COUNT);
    if (cities[0] && cities.length === 1) {
      return { cityId: cities[0].id };
    }
    const { country, name, region, cityId } = cityName;
    const text = shortenText([name || cityId, region].filter(Boolean).join(', '));
    return { question: { id: getCityQuestionId(cityName), kind: 'city', field: 'city', text, country, cities } };
  }

  return new Map(uniqueNames.map((cityName, index) => [getCityQuestionId(cityName), resolveCity(cityName, index)]));
}
