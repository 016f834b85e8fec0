import { City } from '@rental/domain/cities';
import { CountryCode, createTextSchema, type } from '@rental/domain/values';
import { defineRoute } from './define-route.ts';

export const routes = {
  search: defineRoute('GET', '/cities')
    .input(type({ country: CountryCode, query: createTextSchema(0, 100) }))
    .output(City.array()),
};
