import { randomUUID } from 'node:crypto';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import type { BatchRow } from '../../infrastructure/database/tables/imports.ts';
import { enqueueJobs } from '../../infrastructure/jobs.ts';
import { lockUser } from '../accounts/queries.ts';
import { refreshComparableIncomes } from '../applications/refresh-comparable-incomes.ts';
import { getListingChanges, getOwnerListing, lockListings } from '../listings/queries.ts';
import { createAlertsJob } from '../matches/jobs.ts';
import type { Rejection } from './cells/cell.ts';
import {
  findReferencedListings,
  insertDrafts,
  linkListings,
  updateMappedFields,
  type ListingWrite,
  type ReferencedListing,
} from './listing-queries.ts';
import { claimNextBatch, recordProgress, type ImportKey } from './queries.ts';
import { listProblems } from './summarize-rejections.ts';

interface BatchPlan {
  drafts: ListingWrite[];
  updates: ListingWrite[];
  rentDrops: { listingId: string; previousRent: number }[];
  currencyChangeIds: string[];
  rejections: Rejection[];
}

async function lockReferencedListings(
  transaction: Transaction,
  ownerId: string,
  rows: BatchRow[],
): Promise<Map<string, ReferencedListing>> {
  const listings = await findReferencedListings(transaction, ownerId, rows);
  const listingIds = [...listings.values()].map(({ id }) => id);
  await lockListings(transaction, listingIds);
  // A listing can have been edited or deleted before it was locked.
  return findReferencedListings(transaction, ownerId, rows);
}

/** References are matched again here, because another import or a deletion can have run since this one started. */
function planBatch(rows: BatchRow[], listings: Map<string, ReferencedListing>): BatchPlan {
  const plan: BatchPlan = { drafts: [], updates: [], rentDrops: [], currencyChangeIds: [], rejections: [] };
  for (const { rowNumber, reference, changes, draft } of rows) {
    const listing = reference && listings.get(reference);
    if (listing) {
      plan.updates.push({ id: listing.id, reference, fields: changes });
      if (changes.rent && changes.rent < listing.rent) {
        plan.rentDrops.push({ listingId: listing.id, previousRent: listing.rent });
      }
      if (changes.currency && changes.currency !== listing.currency) {
        plan.currencyChangeIds.push(listing.id);
      }
    } else if (draft) {
      plan.drafts.push({ id: randomUUID(), reference, fields: draft });
    } else {
      plan.rejections.push({ rowNumber, cause: 'deleted', field: 'reference', text: reference ?? '' });
    }
  }
  return plan;
}

/** Writes one batch of an import, and returns false if none was left. */
export function writeNextBatch({ database, clock }: AppContext, importKey: ImportKey): Promise<boolean> {
  const { id, ownerId } = importKey;
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, ownerId);
    const rows = await claimNextBatch(transaction, id);
    if (!rows) {
      return false;
    }
    const listings = await lockReferencedListings(transaction, ownerId, rows);
    const { drafts, updates, rentDrops, currencyChangeIds, rejections } = planBatch(rows, listings);
    const writes = [...drafts, ...updates];
    await insertDrafts(transaction, ownerId, drafts, getInstant(clock));
    await updateMappedFields(transaction, updates, getInstant(clock));
    await linkListings(transaction, importKey, writes);
    await recordProgress(transaction, id, {
      rowCount: rows.length,
      createdCount: drafts.length,
      updatedCount: updates.length,
      problems: listProblems(rejections),
    });
    await enqueueJobs(transaction, createAlertsJob, rentDrops);
    const listingIds = writes.map((write) => write.id);
    const changes = await getListingChanges(transaction, listingIds);
    for (const listingId of currencyChangeIds) {
      const listing = await getOwnerListing(transaction, listingId, ownerId);
      changes.push(...(await refreshComparableIncomes(transaction, listing)));
    }
    await appendSyncChanges(transaction, changes);
    return true;
  });
}
