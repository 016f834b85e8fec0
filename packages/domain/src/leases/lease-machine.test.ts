import { canApplyLeaseEvent, getNextLeaseStatus } from './lease-machine.ts';

test.each([
  ['sent', 'renterSign', 'signed_by_renter'],
  ['signed_by_renter', 'ownerSign', 'fully_signed'],
  ['sent', 'void', 'void'],
  ['signed_by_renter', 'void', 'void'],
])('a lease with status %s moves on %s to %s', (status, event, expectedStatus) => {
  expect(getNextLeaseStatus(status, event)).toBe(expectedStatus);
});

test.each([
  ['sent', 'ownerSign'],
  ['void', 'renterSign'],
  ['fully_signed', 'void'],
])('a lease with status %s refuses %s', (status, event) => {
  expect(canApplyLeaseEvent(status, event)).toBe(false);
});
