import type { User } from '@rental/domain/accounts';
import type { Verification } from '@rental/domain/verifications';
import type { Insertable, Updateable } from 'kysely';
import { ApiError, requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { lockUser } from '../accounts/queries.ts';
import { assertNotSuspended } from '../accounts/suspension.ts';

/** A verifier's decision takes the same lock, so the professional stays verified until the transaction ends. */
export async function lockVerifiedProfessional(transaction: Transaction, userId: string): Promise<User> {
  const user = await lockUser(transaction, userId);
  // A request that was authenticated just before a suspension must not publish after it.
  await assertNotSuspended(transaction, userId);
  if (!user.isVerified) {
    throw new ApiError('VERIFICATION_REQUIRED', `User ${userId} has no approved verification`);
  }
  return user;
}

export async function getVerification(database: Database, verificationId: string): Promise<Verification> {
  const query = database.selectFrom('verification').selectAll().where('id', '=', verificationId);
  return requireFound(await query.executeTakeFirst(), 'Verification', verificationId);
}

/** The lock on its professional guards a verification, so it is read again once that lock is held. */
export async function lockVerification(transaction: Transaction, verificationId: string): Promise<Verification> {
  const { userId } = await getVerification(transaction, verificationId);
  await lockUser(transaction, userId);
  return getVerification(transaction, verificationId);
}

/** Finds the user's pending or approved verification. There is at most one. */
export function findCurrentVerification(database: Database, userId: string): Promise<Verification | undefined> {
  return database
    .selectFrom('verification')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', 'in', ['pending', 'approved'])
    .executeTakeFirst();
}

export function insertVerification(
  transaction: Transaction,
  verification: Insertable<Schema['verification']>,
): Promise<Verification> {
  return transaction.insertInto('verification').values(verification).returningAll().executeTakeFirstOrThrow();
}

export function updateVerification(
  transaction: Transaction,
  verificationId: string,
  fields: Updateable<Schema['verification']>,
): Promise<Verification> {
  return transaction
    .updateTable('verification')
    .set(fields)
    .where('id', '=', verificationId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function insertVerifiedProfessional(transaction: Transaction, userId: string): Promise<void> {
  await transaction.insertInto('verifiedProfessional').values({ userId }).execute();
}

export async function deleteVerifiedProfessional(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('verifiedProfessional').where('userId', '=', userId).execute();
}

export function loadSyncedVerifications(database: Database, userId: string, ids: string[]): Promise<Verification[]> {
  return database.selectFrom('verification').selectAll().where('userId', '=', userId).where('id', 'in', ids).execute();
}

export function createVerificationChange({ id, userId }: Verification): SyncChange {
  return { collection: 'verifications', recordId: id, userIds: [userId] };
}
