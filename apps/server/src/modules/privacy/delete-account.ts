import { requireFound } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { deleteFilesJob } from '../../infrastructure/files/delete-files-job.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { redeemEmailCode } from '../accounts/email-codes.ts';
import { createUserChange, findUser, lockUser } from '../accounts/queries.ts';
import { getUserConversationChanges } from '../conversations/queries.ts';
import { releaseUserReports } from '../inspections/release-user-reports.ts';
import { releaseLeaseDocuments } from '../leases/release-lease-documents.ts';
import { getPhotoKeys } from '../listings/photo-queries.ts';
import { findOwnerListingIds, getListingChanges } from '../listings/queries.ts';
import { closeOpenRecords } from './close-open-records.ts';
import {
  anonymizeUser,
  deleteOwnRows,
  deleteUnbookedSlots,
  eraseSharedRecords,
  eraseListings,
} from './erasure-queries.ts';
import { findOwnerPhotoIds } from './export-queries.ts';
import { deleteUserFilesJob } from './jobs.ts';

export async function deleteAccount(context: UserContext, code: string): Promise<void> {
  const { email } = requireFound(await findUser(context.database, context.user.id), 'User', context.user.id);
  await redeemEmailCode(context, { email, code, purpose: 'delete_account' }, async (transaction) => {
    const user = await lockUser(transaction, context.user.id);
    const changes = [
      ...(await closeOpenRecords(transaction, context)),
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

    changes.push(
      ...(await getListingChanges(transaction, await findOwnerListingIds(transaction, user.id))),
      ...(await getUserConversationChanges(transaction, user.id)),
    );
    await appendSyncChanges(transaction, [
      ...changes.map((change) => ({ ...change, userIds: change.userIds.filter((userId) => userId !== user.id) })),
      // This makes the user's other devices pull. They are then refused, and erase their local data.
      createUserChange(user.id),
    ]);
  });
}
