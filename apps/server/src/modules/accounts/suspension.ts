import { ApiError } from '../../infrastructure/api-error.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';

/** Locks the user against a concurrent suspension. Call it only once the caller has proved to be that user. */
export async function assertNotSuspended(transaction: Transaction, userId: string): Promise<void> {
  const { suspendedAt } = await transaction
    .selectFrom('user')
    .select('suspendedAt')
    .where('id', '=', userId)
    .forShare()
    .executeTakeFirstOrThrow();
  if (suspendedAt) {
    throw new ApiError('ACCOUNT_SUSPENDED', `User ${userId} is suspended`);
  }
}
