import { getNextVerificationStatus, type Verification } from '@rental/domain/verifications';
import { appendSyncChanges, type SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { closeOpenRecords } from '../accounts/close-open-records.ts';
import { createUserChange, updateUser } from '../accounts/queries.ts';
import { getUserConversationChanges } from '../conversations/queries.ts';
import { revokeDocumentAccess } from '../documents/grant-queries.ts';
import { findOwnerListingIds, getListingChanges } from '../listings/queries.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import {
  createVerificationChange,
  deleteVerifiedProfessional,
  insertVerifiedProfessional,
  lockVerification,
  updateVerification,
} from '../verifications/queries.ts';
import { closeOpenReports } from './report-queries.ts';

type Decision = { id: string } & ({ event: 'approve'; reason: null } | { event: 'reject' | 'revoke'; reason: string });

const statusesByEvent = { approve: 'approved', reject: 'rejected', revoke: 'revoked' } as const;

async function applyApproval(transaction: Transaction, { userId, legalName }: Verification): Promise<void> {
  await insertVerifiedProfessional(transaction, userId);
  // The badge vouches for the name that was checked, so that is the name renters see.
  await updateUser(transaction, userId, { displayName: legalName });
}

async function applyRefusal(
  transaction: Transaction,
  { clock, user }: UserContext,
  { id, userId, reviewedAt }: Verification,
): Promise<SyncChange[]> {
  const changes = await closeOpenRecords(transaction, clock, userId);
  await deleteVerifiedProfessional(transaction, userId);
  await closeOpenReports(
    transaction,
    { professionalId: userId },
    { status: 'upheld', reviewedBy: user.id, reviewedAt },
  );
  return [...changes, ...(await revokeDocumentAccess(transaction, [id]))];
}

export function decideVerification(context: UserContext, { id, event, reason }: Decision): Promise<Verification> {
  return context.database.transaction().execute(async (transaction) => {
    const lockedVerification = await lockVerification(transaction, id);
    const { status, userId, legalName } = lockedVerification;
    if (status === statusesByEvent[event] && lockedVerification.reason === reason) {
      return lockedVerification;
    }
    const verification = await updateVerification(transaction, id, {
      status: getNextVerificationStatus(status, event),
      reason,
      reviewedBy: context.user.id,
      reviewedAt: getInstant(context.clock),
    });

    let refusalChanges: SyncChange[] = [];
    if (event === 'approve') {
      await applyApproval(transaction, verification);
    } else {
      refusalChanges = await applyRefusal(transaction, context, verification);
    }
    const notificationChanges = await createNotifications(transaction, context.clock, [
      { userId, type: `verification_${statusesByEvent[event]}`, subject: reason ?? legalName, path: '/verification' },
    ]);
    await appendSyncChanges(transaction, [
      createVerificationChange(verification),
      createUserChange(userId),
      ...refusalChanges,
      ...notificationChanges,
      ...(await getListingChanges(transaction, await findOwnerListingIds(transaction, userId))),
      ...(await getUserConversationChanges(transaction, userId)),
    ]);
    return verification;
  });
}
