export const SQUARE_METRES_PER_UNIT = { squareMetres: 1, squareFeet: 0.09290304 };
export type AreaUnit = keyof typeof SQUARE_METRES_PER_UNIT;

// Where property listings give floor area in square feet.
const SQUARE_FEET_COUNTRIES = ['AE', 'BD', 'CA', 'GB', 'HK', 'IN', 'LK', 'MM', 'MY', 'PK', 'PR', 'SG', 'US'];

export function getAreaUnit(country: string): AreaUnit {
  return SQUARE_FEET_COUNTRIES.includes(country) ? 'squareFeet' : 'squareMetres';
}
