import { appendSyncChanges, type SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { deleteFilesJob } from '../../infrastructure/files/delete-files-job.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { closeOpenRecords } from '../accounts/close-open-records.ts';
import { redeemEmailCode } from '../accounts/email-codes.ts';
import { createUserChange, getUser, lockUser } from '../accounts/queries.ts';
import { getUserConversationChanges } from '../conversations/queries.ts';
import { releaseUserReports } from '../inspections/release-user-reports.ts';
import { releaseLeaseDocuments } from '../leases/release-lease-documents.ts';
import { closeListings } from '../listings/close-listings.ts';
import { getPhotoKeys } from '../listings/photo-queries.ts';
import { findOwnerListingIds, findOwnerListings, getListingChanges } from '../listings/queries.ts';
import { closeUserTenancies } from '../tenancies/close-user-tenancies.ts';
import {
  anonymizeUser,
  deleteOwnRows,
  deleteUnbookedSlots,
  eraseListings,
  eraseSharedRecords,
} from './erasure-queries.ts';
import { findOwnerPhotoIds } from './export-queries.ts';
import { deleteUserFilesJob } from './jobs.ts';

async function archiveLetListings(transaction: Transaction, { clock, user }: UserContext): Promise<SyncChange[]> {
  return closeListings(transaction, clock, await findOwnerListings(transaction, user.id, 'let'), 'archive');
}

export async function deleteAccount(context: UserContext, code: string): Promise<void> {
  const { email } = await getUser(context.database, context.user.id);
  await redeemEmailCode(context, { email, code, purpose: 'delete_account' }, async (transaction) => {
    const user = await lockUser(transaction, context.user.id);
    const closingChanges = [
      ...(await closeOpenRecords(transaction, context.clock, user.id)),
      ...(await archiveLetListings(transaction, context)),
      ...(await closeUserTenancies(transaction, context)),
      ...(await eraseSharedRecords(transaction, user.id)),
      ...(await releaseLeaseDocuments(transaction, user)),
      ...(await releaseUserReports(transaction, user)),
    ];

    const photoKeys = (await findOwnerPhotoIds(transaction, user.id)).flatMap(getPhotoKeys);
    await enqueueJob(transaction, deleteFilesJob, { store: 'publicFiles', keys: photoKeys });
    await enqueueJob(transaction, deleteUserFilesJob, { userId: user.id });
    await deleteUnbookedSlots(transaction, user.id);
    await eraseListings(transaction, user.id);
    await deleteOwnRows(transaction, user);
    await anonymizeUser(transaction, user.id, getInstant(context.clock));

    const changes = [
      ...closingChanges,
      ...(await getListingChanges(transaction, await findOwnerListingIds(transaction, user.id))),
      ...(await getUserConversationChanges(transaction, user.id)),
    ];
    await appendSyncChanges(transaction, [
      ...changes.map((change) => ({ ...change, userIds: change.userIds.filter((userId) => userId !== user.id) })),
      // This makes the user's other devices pull. They are then refused, and erase their local data.
      createUserChange(user.id),
    ]);
  });
}
