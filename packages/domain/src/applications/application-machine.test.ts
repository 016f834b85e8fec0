import {
  canApplyApplicationEvent,
  CLOSED_APPLICATION_STATUSES,
  getNextApplicationStatus,
  OPEN_APPLICATION_STATUSES,
} from './application-machine.ts';

test.each([
  ['draft', 'submit', 'submitted'],
  ['submitted', 'shortlist', 'shortlisted'],
  ['submitted', 'offer', 'offered'],
  ['shortlisted', 'offer', 'offered'],
  ['offered', 'retractOffer', 'shortlisted'],
  ['offered', 'decline', 'declined'],
  ['offered', 'lease', 'leased'],
])('an application with status %s moves on %s to %s', (status, event, expectedStatus) => {
  expect(getNextApplicationStatus(status, event)).toBe(expectedStatus);
});

test.each(OPEN_APPLICATION_STATUSES)('an application with status %s can be withdrawn', (status) => {
  expect(getNextApplicationStatus(status, 'withdraw')).toBe('withdrawn');
});

test.each(CLOSED_APPLICATION_STATUSES)('the status %s is final', (status) => {
  const events = ['submit', 'shortlist', 'offer', 'retractOffer', 'lease', 'decline', 'withdraw'];

  expect(events.filter((event) => canApplyApplicationEvent(status, event))).toEqual([]);
});
