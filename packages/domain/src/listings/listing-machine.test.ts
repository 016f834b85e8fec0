import { canApplyListingEvent, getNextListingStatus } from './listing-machine.ts';

test.each([
  ['draft', 'publish', 'active'],
  ['active', 'archive', 'archived'],
  ['active', 'let', 'let'],
  ['let', 'publish', 'active'],
  ['archived', 'publish', 'active'],
])('a listing with status %s moves on %s to %s', (status, event, expectedStatus) => {
  expect(getNextListingStatus(status, event)).toBe(expectedStatus);
});

test('a draft cannot be let', () => {
  expect(canApplyListingEvent('draft', 'let')).toBe(false);
});

test('a refused transition names its cause', () => {
  expect(() => getNextListingStatus('archived', 'let')).toThrow(
    'listing with status archived does not accept the event let',
  );
});
