import { getComparableIncome } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { createApplicationChange, findOpenApplications, updateApplication } from './queries.ts';

/** Applicants sort by their income in the listing's currency, so call this when that currency changes. */
export async function refreshComparableIncomes(transaction: Transaction, listing: Listing): Promise<SyncChange[]> {
  const applications = await findOpenApplications(transaction, { listingIds: [listing.id] });
  for (const { id, profileSnapshot, updatedAt } of applications) {
    const comparableIncome = profileSnapshot && getComparableIncome(profileSnapshot, listing.currency);
    await updateApplication(transaction, id, { comparableIncome, updatedAt });
  }
  return applications.map(createApplicationChange);
}
