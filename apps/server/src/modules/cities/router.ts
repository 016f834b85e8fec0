import { userApi } from '../accounts/authorize.ts';
import { searchCities } from './queries.ts';

export const router = {
  search: userApi.cities.search.handler(({ context, input }) =>
    searchCities(context.database, input.country, input.query),
  ),
};
