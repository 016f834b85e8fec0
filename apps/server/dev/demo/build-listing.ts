import { AMENITIES, LAUNDRY_OPTIONS, type ListingFields } from '@rental/domain/listings';
import { addDays } from '@rental/domain/values';
import type { Market } from './markets.ts';
import type { Random } from './random.ts';

const HOME_NAMES = ['studio', 'one-bedroom flat', 'two-bedroom flat', 'family flat'];
const ADJECTIVES = ['Bright', 'Quiet', 'Renovated', 'Sunny', 'Airy', 'Top-floor', 'Spacious', 'Corner'] as const;
const HIGHLIGHTS = [
  'near the park',
  'with high ceilings',
  'with oak floors',
  'by the market',
  'with city views',
  'on a leafy street',
] as const;
const INTERIORS = [
  'The living room faces south and gets sun until early evening.',
  'The kitchen was refitted last year and has room for a table.',
  'All rooms open off a wide hall with built-in wardrobes.',
  'The windows look onto a planted courtyard, away from traffic.',
] as const;
const SURROUNDINGS = [
  'The station is a five-minute walk away, past a bakery and a supermarket.',
  'Cafés, a library and a weekly market are within three blocks.',
  'A school and a playground are at the end of the street.',
] as const;

export function buildDemoListing(random: Random, market: Market, today: string): Omit<ListingFields, 'photoIds'> {
  const roundAmount = (amount: number): number => Math.ceil(amount / market.rentStep) * market.rentStep;
  const beds = random.pickItem([0, 1, 1, 2, 2, 2, 3]);
  const rent = roundAmount((market.baseRent * (0.7 + 0.3 * beds) * random.pickInteger(85, 120)) / 100);
  const [district, street] = random.pickItem(market.locations);
  const floors = random.pickInteger(3, 9);
  return {
    title: `${random.pickItem(ADJECTIVES)} ${HOME_NAMES[beds]} ${random.pickItem(HIGHLIGHTS)}`,
    description: `${random.pickItem(INTERIORS)} ${random.pickItem(SURROUNDINGS)}`,
    cityId: market.cityId,
    district,
    addressLine: street.replace('#', String(random.pickInteger(10, 60))),
    rent,
    currency: market.currency,
    deposit: rent * random.pickInteger(1, 2),
    fees: random.pickBoolean()
      ? [{ label: 'Heating and water', amount: roundAmount(rent / 12), frequency: 'monthly' }]
      : [],
    beds,
    baths: beds > 1 ? random.pickItem([1, 1.5, 2]) : 1,
    sizeM2: 28 + 20 * beds + random.pickInteger(0, 14),
    furnished: random.pickBoolean(0.35),
    petsAllowed: random.pickBoolean(0.6),
    availableFrom: addDays(today, random.pickInteger(-10, 55)),
    amenities: AMENITIES.filter(() => random.pickBoolean(0.35)),
    building: {
      yearBuilt: random.pickInteger(1895, 2022),
      floors,
      lift: floors > 5,
      laundry: random.pickItem(LAUNDRY_OPTIONS),
    },
  };
}
