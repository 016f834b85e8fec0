import { createSuggestedOffer, getSuggestedTerm } from './suggested-offer.ts';

test.each([
  ['2027-02-01', '2028-01-31', 1],
  ['2027-03-15', '2028-03-14', 15],
  ['2028-02-29', '2029-02-28', 1],
])('a lease from %s is suggested to end on %s with due day %i', (startDate, endDate, dueDay) => {
  expect(getSuggestedTerm(startDate)).toEqual({ endDate, dueDay });
});

test('a suggested lease never starts in the past', () => {
  const offer = createSuggestedOffer({ availableFrom: '2026-11-01' }, '2026-12-01', '2027-01-08');

  expect(offer.startDate).toBe('2027-01-08');
});
