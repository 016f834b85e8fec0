import type { Profile } from '@rental/domain/profiles';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';

export function loadSyncedProfiles(database: Database, userId: string, ids: string[]): Promise<Profile[]> {
  return database.selectFrom('profile').selectAll().where('id', '=', userId).where('id', 'in', ids).execute();
}

export function findProfile(database: Database, userId: string): Promise<Profile | undefined> {
  return database.selectFrom('profile').selectAll().where('id', '=', userId).executeTakeFirst();
}

export async function upsertProfile(transaction: Transaction, profile: Profile): Promise<SyncChange> {
  const columns = { ...profile, references: JSON.stringify(profile.references) };
  await transaction
    .insertInto('profile')
    .values(columns)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
  return { collection: 'profiles', recordId: profile.id, userIds: [profile.id] };
}
