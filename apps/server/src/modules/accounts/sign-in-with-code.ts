import type { ApiInputs } from '@rental/contract';
import type { SignInResult } from '@rental/domain/accounts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import { redeemEmailCode } from './email-codes.ts';
import { findOrRegisterUser } from './find-or-register-user.ts';
import { createUserChange } from './queries.ts';
import { createSession } from './sessions.ts';

export function signInWithCode(
  context: AppContext,
  input: ApiInputs['accounts']['signInWithCode'],
): Promise<SignInResult> {
  return redeemEmailCode(context, { ...input, purpose: 'sign_in' }, async (transaction) => {
    const user = await findOrRegisterUser(transaction, context.clock, input);
    const tokens = await createSession(transaction, context.clock, {
      userId: user.id,
      signInMethod: 'code',
      deviceName: input.deviceName,
    });
    await appendSyncChanges(transaction, [createUserChange(user.id)]);
    return { tokens, user };
  });
}
