import type { Fee } from '@rental/domain/listings';
import type { DateRange } from '@rental/domain/tenancies';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';

/** What a tenancy reads of a lease. */
export interface LeaseTerms extends DateRange {
  id: string;
  rent: number;
  dueDay: number;
  deposit: number;
  currency: string;
  fees: Fee[];
}

const LEASE_TERM_COLUMNS = ['id', 'startDate', 'endDate', 'rent', 'dueDay', 'deposit', 'currency', 'fees'] as const;

/** Returns the tenancy's first lease and its renewals, by start date. */
export function listTenancyLeases(database: Database, tenancyId: string): Promise<LeaseTerms[]> {
  return database
    .selectFrom('tenancyLease')
    .innerJoin('lease', 'lease.id', 'tenancyLease.leaseId')
    .select(LEASE_TERM_COLUMNS)
    .where('tenancyLease.tenancyId', '=', tenancyId)
    .orderBy('startDate')
    .execute();
}

export function getLeaseTerms(database: Database, leaseId: string): Promise<LeaseTerms & { timeZone: string }> {
  return database
    .selectFrom('lease')
    .select([...LEASE_TERM_COLUMNS, 'timeZone'])
    .where('id', '=', leaseId)
    .executeTakeFirstOrThrow();
}

export async function insertTenancyLease(transaction: Transaction, link: Schema['tenancyLease']): Promise<void> {
  await transaction.insertInto('tenancyLease').values(link).execute();
}
