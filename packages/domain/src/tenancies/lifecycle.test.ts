import { findCurrentLease } from './lifecycle.ts';

const leases = [
  { id: 'first lease', status: 'fully_signed', startDate: '2027-02-01' },
  { id: 'signed renewal', status: 'fully_signed', startDate: '2028-02-01' },
  { id: 'pending renewal', status: 'sent', startDate: '2028-06-01' },
];

test.each([
  ['2027-01-08', null, 'first lease'],
  ['2028-01-31', null, 'first lease'],
  ['2028-02-01', null, 'signed renewal'],
  ['2028-07-01', null, 'signed renewal'],
  ['2028-07-01', '2027-12-31', 'first lease'],
])('on %s, the current lease of a tenancy with endDate %s is the %s', (today, endDate, expectedId) => {
  expect(findCurrentLease(leases, { startDate: '2027-02-01', endDate }, today).id).toBe(expectedId);
});
