export const texts = {
  country: 'Country',
  city: 'City',
  currency: 'Currency',
  typeCity: 'Type the name of a city or town, in any language.',
  credit: 'Place names from GeoNames (CC BY 4.0)',
} as const;
