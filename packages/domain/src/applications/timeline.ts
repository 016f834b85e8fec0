import { isUnsuccessfulStatus } from './application-machine.ts';
import type { Application } from './schemas.ts';

interface TimelineEntry {
  milestone: 'sent' | 'viewed' | 'shortlisted' | 'decided' | 'offered' | 'leased' | 'declined' | 'withdrawn';
  reachedAt: string | null;
}

type ApplicationTimes = Pick<
  Application,
  'status' | 'submittedAt' | 'viewedAt' | 'shortlistedAt' | 'offeredAt' | 'closedAt'
>;

function getDecisionEntries({ status, offeredAt, closedAt }: ApplicationTimes): TimelineEntry[] {
  if (!offeredAt && !closedAt) {
    return [{ milestone: 'decided', reachedAt: null }];
  }
  return [
    { milestone: 'offered', reachedAt: offeredAt },
    { milestone: isUnsuccessfulStatus(status) ? status : 'leased', reachedAt: closedAt },
  ];
}

/** Returns the milestones that were reached, followed by those still ahead. Skipped ones are left out. */
export function getApplicationTimeline(application: ApplicationTimes): TimelineEntry[] {
  const entries: TimelineEntry[] = [
    { milestone: 'sent', reachedAt: application.submittedAt },
    { milestone: 'viewed', reachedAt: application.viewedAt },
    { milestone: 'shortlisted', reachedAt: application.shortlistedAt },
    ...getDecisionEntries(application),
  ];
  const lastReachedIndex = entries.findLastIndex((entry) => entry.reachedAt);
  return entries.filter((entry, index) => entry.reachedAt || index > lastReachedIndex);
}

export function isUnviewedApplication({ status, viewedAt }: ApplicationTimes): boolean {
  return status === 'submitted' && viewedAt === null;
}
