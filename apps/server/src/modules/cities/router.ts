import { userApi } from '../accounts/authorize.ts';
import { findLargestCities, searchCities } from './queries.ts';

export const router = {
  search: userApi.cities.search.handler(({ context, input }) =>
    input.query === ''
      ? findLargestCities(context.database, input.country)
      : searchCities(context.database, input.country, input.query),
  ),
};
