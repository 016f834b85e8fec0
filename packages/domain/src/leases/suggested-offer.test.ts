import { createSuggestedOffer, createSuggestedRenewal, getSuggestedTerm, restoreVoidTerms } from './suggested-offer.ts';

test.each([
  ['2027-02-01', '2028-01-31', 1],
  ['2027-03-15', '2028-03-14', 15],
  ['2028-02-29', '2029-02-28', 1],
])('a lease from %s is suggested to end on %s with due day %i', (startDate, endDate, dueDay) => {
  expect(getSuggestedTerm(startDate)).toEqual({ endDate, dueDay });
});

test('a suggested lease never starts in the past', () => {
  const offer = createSuggestedOffer({ availableFrom: '2026-11-01' }, { moveIn: '2026-12-01', today: '2027-01-08' });

  expect(offer.startDate).toBe('2027-01-08');
});

test.each([
  [{ startDate: '2026-03-15', endDate: '2027-03-14', dueDay: 15 }, '2027-03-15', '2028-03-14'],
  [{ startDate: '2026-03-15', endDate: null, dueDay: 15 }, '2027-02-15', null],
  [{ startDate: '2026-03-15', endDate: null, dueDay: 3 }, '2027-02-01', null],
])('a renewal of %j is suggested from %s to %s', (lease, startDate, endDate) => {
  expect(createSuggestedRenewal({ ...lease, locale: 'en-GB' }, '2027-01-31')).toMatchObject({ startDate, endDate });
});

test('a renewal is suggested in the language of its lease', () => {
  const lease = { startDate: '2026-03-15', endDate: '2027-03-14', locale: 'de-CH' };

  expect(createSuggestedRenewal(lease, '2027-01-08').defaultTemplateLanguage).toBe('de');
});

describe('an offer that replaces a void lease from 1 February', () => {
  const suggestedOffer = { startDate: '2027-02-10', endDate: '2028-02-09', additionalTerms: '' };
  const voidLease = { startDate: '2027-02-01', endDate: '2027-07-31', additionalTerms: 'No smoking.', locale: 'en-GB' };

  test.each([
    ['2027-02-01', '2027-02-01', '2027-07-31'],
    ['2027-02-10', '2027-02-10', '2028-02-09'],
  ])('has its terms on %s, from %s to %s', (today, startDate, endDate) => {
    expect(restoreVoidTerms(suggestedOffer, voidLease, today)).toMatchObject({
      startDate,
      endDate,
      additionalTerms: 'No smoking.',
    });
  });
});
