import type { Lease } from '../leases/index.ts';
import { addDays, getEarliestDate, getLatestDate } from '../values/index.ts';
import { getHorizonDate } from './schedule.ts';
import type { Tenancy, TenancyStatus } from './schemas.ts';

export type DateRange = Pick<Tenancy, 'startDate' | 'endDate'>;

export function getTenancyStatus(
  { endDate, closedDate }: Pick<Tenancy, 'endDate' | 'closedDate'>,
  today: string,
): TenancyStatus {
  const hasExpired = endDate !== null && endDate < today;
  return hasExpired || closedDate !== null ? 'ended' : 'active';
}

/** A tenancy that ran past its end date can still be renewed, from the day after that date. */
export function canRenewTenancy({ moveOutDate, closedDate }: Pick<Tenancy, 'moveOutDate' | 'closedDate'>): boolean {
  return moveOutDate === null && closedDate === null;
}

/** A renewal starts after the previous lease's first day, and leaves no gap after its last. */
export function isValidRenewalStart(previousLease: DateRange, startDate: string): boolean {
  const hasGap = previousLease.endDate !== null && startDate > addDays(previousLease.endDate, 1);
  return startDate > previousLease.startDate && !hasGap;
}

/** Staying past the end date takes a renewal. An open-ended lease can be ended as far ahead as its schedule runs. */
export function getMaxMoveOutDate(lease: DateRange, today: string): string {
  return lease.endDate ?? getHorizonDate(getLatestDate(today, lease.startDate));
}

/** Whether the tenancy has ended or has a move-out date, so that the parties can settle it. */
export function isTenancyEnding({ status, moveOutDate }: Pick<Tenancy, 'status' | 'moveOutDate'>): boolean {
  return status === 'ended' || moveOutDate !== null;
}

/** Finds the lease whose rent applies today, or on the tenancy's nearest day. `leases` must be ordered by start date. */
export function findCurrentLease(leases: Lease[], { startDate, endDate }: DateRange, today: string): Lease | undefined {
  const date = getLatestDate(startDate, getEarliestDate(today, endDate ?? today));
  return leases.findLast((lease) => lease.status === 'fully_signed' && lease.startDate <= date);
}
