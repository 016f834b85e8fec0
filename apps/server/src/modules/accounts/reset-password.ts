import type { ApiInputs } from '@rental/contract';
import type { SignInResult } from '@rental/domain/accounts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import { redeemEmailCode } from './email-codes.ts';
import { findOrRegisterUser } from './find-or-register-user.ts';
import { hashNewPassword } from './passwords.ts';
import { createUserChange, updateUser } from './queries.ts';
import { createSession, deleteUserSessions } from './sessions.ts';

/** Sets the password of a new or existing account, signs out its other devices, and signs this one in. */
export async function resetPassword(
  context: AppContext,
  input: ApiInputs['accounts']['resetPassword'],
): Promise<SignInResult> {
  const passwordHash = await hashNewPassword(input.password);
  return redeemEmailCode(context, { ...input, purpose: 'set_password' }, async (transaction) => {
    const user = await findOrRegisterUser(transaction, context.clock, input);
    await updateUser(transaction, user.id, { passwordHash });
    await deleteUserSessions(transaction, user.id);
    const tokens = await createSession(transaction, context.clock, {
      userId: user.id,
      signInMethod: 'code',
      deviceName: input.deviceName,
    });
    await appendSyncChanges(transaction, [createUserChange(user.id)]);
    return { tokens, user: { ...user, hasPassword: true } };
  });
}
