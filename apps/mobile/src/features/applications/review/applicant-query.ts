import {
  CLOSED_APPLICATION_STATUSES,
  MAX_DECLINE_COUNT,
  OPEN_APPLICATION_STATUSES,
  type Application,
  type ApplicationStatus,
} from '@rental/domain/applications';
import { Id, type } from '@rental/domain/values';
import { queryRecords, type RecordQuery } from '../../../data/records';
import type { SqliteConnection } from '../../../device/sqlite';

export const APPLICANT_FILTERS = ['open', 'undecided', 'shortlisted', 'closed'] as const;
export type ApplicantFilter = (typeof APPLICANT_FILTERS)[number];

export const APPLICANT_SORT_FIELDS = ['submittedAt', 'comparableIncome', 'moveIn'] as const;
export type ApplicantSortField = (typeof APPLICANT_SORT_FIELDS)[number];

/** Which applicants a list shows, and in which order. The review screen gets these as route parameters. */
export const ApplicantListOptions = type({
  listingId: Id,
  filter: type.enumerated(...APPLICANT_FILTERS),
  sortField: type.enumerated(...APPLICANT_SORT_FIELDS),
});
export type ApplicantListOptions = typeof ApplicantListOptions.infer;

export const statusesByFilter: Record<ApplicantFilter, ApplicationStatus[]> = {
  open: OPEN_APPLICATION_STATUSES,
  undecided: ['submitted'],
  shortlisted: ['shortlisted', 'offered'],
  closed: CLOSED_APPLICATION_STATUSES,
};

/** The undecided applications of all listings. */
export const NEW_APPLICATIONS_QUERY: RecordQuery<Application> = {
  where: { status: 'submitted' },
  orderBy: 'submittedAt',
  direction: 'desc',
};

export function createApplicantQuery({ listingId, filter, sortField }: ApplicantListOptions): RecordQuery<Application> {
  return {
    where: { listingId, status: statusesByFilter[filter] },
    orderBy: sortField,
    direction: sortField === 'moveIn' ? 'asc' : 'desc',
  };
}

/** Returns the ids in list order, up to as many as one request can decline. */
export async function queryApplicantIds(database: SqliteConnection, options: ApplicantListOptions): Promise<string[]> {
  const query = { ...createApplicantQuery(options), limit: MAX_DECLINE_COUNT };
  return (await queryRecords(database, 'applications', query)).map(({ id }) => id);
}
