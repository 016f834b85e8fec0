import { calculateMatchScore, isListingMatch } from './match-rules.ts';

const preference = {
  cityId: 1,
  currency: 'EUR',
  maxRent: 150_000,
  minBeds: 2,
  moveIn: '2027-03-01',
  pets: true,
  furnished: 'no',
};

const listingAtEveryLimit = {
  status: 'active',
  cityId: 1,
  currency: 'EUR',
  rent: 150_000,
  beds: 2,
  availableFrom: '2027-03-31',
  petsAllowed: true,
  furnished: false,
};

test('includes a listing that is exactly at every limit', () => {
  expect(isListingMatch(listingAtEveryLimit, preference)).toBe(true);
});

test.each([
  { status: 'let' },
  { cityId: 2 },
  { currency: 'USD' },
  { rent: 150_001 },
  { beds: 1 },
  { availableFrom: '2027-04-01' },
  { petsAllowed: false },
  { furnished: true },
])('excludes a listing with %j', (fields) => {
  expect(isListingMatch({ ...listingAtEveryLimit, ...fields }, preference)).toBe(false);
});

test.each([true, false])('furnished "any" includes a listing with furnished %s', (furnished) => {
  expect(isListingMatch({ ...listingAtEveryLimit, furnished }, { ...preference, furnished: 'any' })).toBe(true);
});

test.each([
  [75_000, '2027-03-01', 80],
  [150_000, '2027-03-11', 40],
  [150_000, '2027-02-19', 40],
  [75_000, '2026-01-01', 0],
])('a rent of %d from %s scores %d', (rent, availableFrom, expectedScore) => {
  expect(calculateMatchScore({ rent, availableFrom }, preference)).toBe(expectedScore);
});
