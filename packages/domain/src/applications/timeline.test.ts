import { getApplicationTimeline } from './timeline.ts';

const instant = '2027-01-08T12:00:00.000Z';
const submitted = {
  status: 'submitted',
  submittedAt: instant,
  viewedAt: null,
  shortlistedAt: null,
  offeredAt: null,
  closedAt: null,
};

const getMilestones = (overrides) =>
  getApplicationTimeline({ ...submitted, ...overrides }).map(({ milestone }) => milestone);

test('a new application shows the milestones ahead', () => {
  expect(getMilestones({})).toEqual(['sent', 'viewed', 'shortlisted', 'decided']);
});

test('a direct offer leaves out the shortlist', () => {
  expect(getMilestones({ status: 'offered', viewedAt: instant, offeredAt: instant })).toEqual([
    'sent',
    'viewed',
    'offered',
    'leased',
  ]);
});

test('a closed application has nothing ahead', () => {
  expect(getMilestones({ status: 'declined', closedAt: instant })).toEqual(['sent', 'declined']);
});
