import { MAX_AMOUNT } from '../values/index.ts';
import { calculateSuggestedMaxRent } from './suggested-rent.ts';

test.each([
  [150_000, 150_001, 160_000],
  [150_000, 170_000, 170_000],
  [85_000, 87_500, 88_000],
  [5, 7, 7],
])('a budget of %d that must cover %d becomes %d', (maxRent, rent, expectedMaxRent) => {
  expect(calculateSuggestedMaxRent(maxRent, rent)).toBe(expectedMaxRent);
});

test('a suggested budget never exceeds MAX_AMOUNT', () => {
  expect(calculateSuggestedMaxRent(MAX_AMOUNT - 1, MAX_AMOUNT)).toBe(MAX_AMOUNT);
});
