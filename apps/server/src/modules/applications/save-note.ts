import type { ApplicationNote } from '@rental/domain/applications';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { upsertNote } from './note-queries.ts';
import { lockPartyApplication } from './queries.ts';

export function saveNote(context: UserContext, note: ApplicationNote): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, context.user.id);
    const { application } = await lockPartyApplication(transaction, note.id, context.user.id);
    await appendSyncChanges(transaction, [await upsertNote(transaction, { ...note, ownerId: application.ownerId })]);
  });
}
