import type { ApiInputs } from '@rental/contract';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { redeemEmailCode } from './email-codes.ts';
import { hashNewPassword } from './passwords.ts';
import { createUserChange, getUser, updateUser } from './queries.ts';
import { deleteOtherSessions } from './sessions.ts';

export async function changePassword(
  context: UserContext,
  input: ApiInputs['accounts']['changePassword'],
): Promise<void> {
  const { id, email } = await getUser(context.database, context.user.id);
  const passwordHash = await hashNewPassword(input.password);
  await redeemEmailCode(context, { email, code: input.code, purpose: 'set_password' }, async (transaction) => {
    await updateUser(transaction, id, { passwordHash });
    await deleteOtherSessions(transaction, id, context.session.id);
    await appendSyncChanges(transaction, [createUserChange(id)]);
  });
}
