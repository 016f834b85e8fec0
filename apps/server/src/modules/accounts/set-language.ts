import type { Language } from '@rental/domain/accounts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { createUserChange, findUser, updateUser } from './queries.ts';

export function setLanguage({ database, user }: UserContext, language: Language): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    // A phone reports its language at every start, which must not cause a sync each time.
    if ((await findUser(transaction, user.id))?.language !== language) {
      await updateUser(transaction, user.id, { language });
      await appendSyncChanges(transaction, [createUserChange(user.id)]);
    }
  });
}
