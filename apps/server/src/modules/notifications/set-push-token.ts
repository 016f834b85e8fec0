import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { deleteSessionPushToken, upsertPushToken } from './delivery-queries.ts';

export function setPushToken({ database, user, session }: UserContext, token: string | null): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, user.id);
    await deleteSessionPushToken(transaction, session.id);
    if (token) {
      await upsertPushToken(transaction, token, session.id);
    }
  });
}
