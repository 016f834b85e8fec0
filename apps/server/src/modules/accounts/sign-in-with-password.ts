import type { ApiInputs } from '@rental/contract';
import type { SignInResult } from '@rental/domain/accounts';
import type { AppContext } from '../../infrastructure/context.ts';
import { createSession } from './sessions.ts';
import { verifyCredentials } from './verify-credentials.ts';

export async function signInWithPassword(
  context: AppContext,
  input: ApiInputs['accounts']['signInWithPassword'],
): Promise<SignInResult> {
  const user = await verifyCredentials(context, input.email, input.password);
  const tokens = await context.database.transaction().execute((transaction) =>
    createSession(transaction, context.clock, {
      userId: user.id,
      signInMethod: 'password',
      deviceName: input.deviceName,
    }),
  );
  return { tokens, user };
}
