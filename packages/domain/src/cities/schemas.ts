import { type } from '../values/index.ts';

/** A GeoNames id. */
export const CityId = type('1 <= number.integer <= 2147483647');

export const City = type({
  id: CityId,
  name: 'string',
  region: 'string',
  country: 'string',
  timeZone: 'string',
});
export type City = typeof City.infer;
