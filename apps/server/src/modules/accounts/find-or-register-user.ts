import type { Registration, User } from '@rental/domain/accounts';
import { ApiError } from '../../infrastructure/api-error.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { findUserByEmail, insertUser, lockUser } from './queries.ts';

/** Call it only after a code has confirmed `email`: its error reveals that no account exists. */
export async function findOrRegisterUser(
  transaction: Transaction,
  clock: Clock,
  { email, registration }: { email: string; registration?: Registration },
): Promise<User> {
  const user = await findUserByEmail(transaction, email);
  if (user) {
    return lockUser(transaction, user.id);
  }
  if (!registration) {
    throw new ApiError('REGISTRATION_REQUIRED', 'registration is required on the first sign-in');
  }
  return insertUser(transaction, { ...registration, email, createdAt: getInstant(clock) });
}
