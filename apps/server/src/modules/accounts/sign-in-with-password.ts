import type { ApiInputs } from '@rental/contract';
import type { SignInResult } from '@rental/domain/accounts';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import { findPasswordHash, lockUser } from './queries.ts';
import { createSession } from './sessions.ts';
import { verifyCredentials } from './verify-credentials.ts';

export async function signInWithPassword(
  context: AppContext,
  input: ApiInputs['accounts']['signInWithPassword'],
): Promise<SignInResult> {
  const { user, passwordHash } = await verifyCredentials(context, input.email, input.password);

  return context.database.transaction().execute(async (transaction) => {
    // A password change that committed during the check has signed out every device, and must not miss this one.
    await lockUser(transaction, user.id);
    if ((await findPasswordHash(transaction, user.id)) !== passwordHash) {
      throw new ApiError('CREDENTIALS_INVALID', 'password changed during the sign-in');
    }
    const tokens = await createSession(transaction, context.clock, {
      userId: user.id,
      signInMethod: 'password',
      deviceName: input.deviceName,
    });
    return { tokens, user };
  });
}
