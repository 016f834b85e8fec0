import { requireFound } from '../infrastructure/api-error.ts';
import { appendSyncChanges } from '../infrastructure/change-log.ts';
import { getInstant } from '../infrastructure/clock.ts';
import type { AppContext } from '../infrastructure/context.ts';
import { closeOpenRecords } from '../modules/accounts/close-open-records.ts';
import { createUserChange, findUserByEmail, updateUser } from '../modules/accounts/queries.ts';
import { deleteUserSessions } from '../modules/accounts/sessions.ts';

/** Ends the account's sessions, refuses new ones, and closes its listings, applications and viewings. */
export function suspendUser({ database, clock }: AppContext, email: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { id } = requireFound(await findUserByEmail(transaction, email), 'User', email);
    await updateUser(transaction, id, { suspendedAt: getInstant(clock) });
    await deleteUserSessions(transaction, id);

    const changes = await closeOpenRecords(transaction, clock, id);
    // The user change makes a connected phone pull. It is then refused, and erases its local data.
    await appendSyncChanges(transaction, [...changes, createUserChange(id)]);
  });
}

/** Allows sign-in again. Listings stay archived until their owner restores them. */
export function unsuspendUser({ database }: AppContext, email: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { id } = requireFound(await findUserByEmail(transaction, email), 'User', email);
    await updateUser(transaction, id, { suspendedAt: null });
  });
}
