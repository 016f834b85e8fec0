import type { Application, ApplicationStatus } from './schemas.ts';

const rankByStatus: Record<ApplicationStatus, number> = {
  offered: 0,
  draft: 1,
  submitted: 1,
  shortlisted: 1,
  leased: 2,
  declined: 2,
  withdrawn: 2,
};

/** Puts offers first and closed applications last, and otherwise keeps the order. */
export function sortOpenFirst(applications: Application[]): Application[] {
  return [...applications].sort((left, right) => rankByStatus[left.status] - rankByStatus[right.status]);
}
