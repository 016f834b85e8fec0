import type { ApplicationNote } from '@rental/domain/applications';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';

export function loadSyncedNotes(database: Database, userId: string, ids: string[]): Promise<ApplicationNote[]> {
  return database
    .selectFrom('applicationNote')
    .selectAll()
    .where('ownerId', '=', userId)
    .where('id', 'in', ids)
    .execute();
}

export async function upsertNote(transaction: Transaction, note: Schema['applicationNote']): Promise<SyncChange> {
  await transaction
    .insertInto('applicationNote')
    .values(note)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ text: note.text }))
    .execute();
  return { collection: 'applicationNotes', recordId: note.id, userIds: [note.ownerId] };
}
