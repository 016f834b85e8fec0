import { calculateCompleteness, findMissingProfileFields } from './completeness.ts';

const completeFacts = {
  legalName: 'Rita Okafor',
  dob: '1994-05-17',
  phone: '+49 1512 3456789',
  currentAddress: 'Weserstraße 40',
  employer: 'Student',
  monthlyIncome: 100_000,
  occupants: 1,
  pets: true,
  bio: 'Hello',
};

test('"no pets" and an income of 0 count as filled', () => {
  expect(calculateCompleteness({ ...completeFacts, pets: false, monthlyIncome: 0 })).toBe(100);
});

test('null and blank text count as missing', () => {
  expect(findMissingProfileFields({ ...completeFacts, dob: null, bio: ' \n' })).toEqual(['dob', 'bio']);
});

test.each([
  [{ bio: '' }, 89],
  [{ bio: '', employer: '' }, 78],
])('a profile with %j is %i percent complete', (overrides, expectedPercentage) => {
  expect(calculateCompleteness({ ...completeFacts, ...overrides })).toBe(expectedPercentage);
});
