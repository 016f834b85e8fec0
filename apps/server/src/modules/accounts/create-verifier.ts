import type { User } from '@rental/domain/accounts';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import { createUserChange, findUserByEmail, insertUser } from './queries.ts';

/** No route calls this: only an operator creates verifiers. */
export function createVerifier(context: AppContext, fields: { email: string; displayName: string }): Promise<User> {
  return context.database.transaction().execute(async (transaction) => {
    if (await findUserByEmail(transaction, fields.email)) {
      throw new ApiError('INVALID_STATE', `An account with the email ${fields.email} already exists`);
    }
    const createdAt = getInstant(context.clock);
    const user = await insertUser(transaction, { ...fields, role: 'verifier', language: 'en', createdAt });
    await appendSyncChanges(transaction, [createUserChange(user.id)]);
    return user;
  });
}
