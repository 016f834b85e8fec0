import { getNextVerificationStatus, type Verification } from '@rental/domain/verifications';
import { requireFound } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { createUserChange, lockUser, updateUser } from '../accounts/queries.ts';
import { findOwnerListingIds, getListingChanges } from '../listings/queries.ts';
import {
  createVerificationChange,
  findVerification,
  insertVerifiedProfessional,
  updateVerification,
} from '../verifications/queries.ts';

/** The lock on its professional guards a verification, so it is read again once that lock is held. */
async function lockVerification(transaction: Transaction, verificationId: string): Promise<Verification> {
  const { userId } = requireFound(await findVerification(transaction, verificationId), 'Verification', verificationId);
  await lockUser(transaction, userId);
  return requireFound(await findVerification(transaction, verificationId), 'Verification', verificationId);
}

export function approveVerification(context: UserContext, verificationId: string): Promise<Verification> {
  return context.database.transaction().execute(async (transaction) => {
    const { status, userId, legalName } = await lockVerification(transaction, verificationId);
    const verification = await updateVerification(transaction, verificationId, {
      status: getNextVerificationStatus(status, 'approve'),
      reviewedBy: context.user.id,
      reviewedAt: getInstant(context.clock),
    });
    await insertVerifiedProfessional(transaction, userId);
    // The badge vouches for the name that was checked, so that is the name renters see.
    await updateUser(transaction, userId, { displayName: legalName });
    await appendSyncChanges(transaction, [
      createVerificationChange(verification),
      createUserChange(userId),
      ...(await getListingChanges(transaction, await findOwnerListingIds(transaction, userId))),
    ]);
    return verification;
  });
}
