import { randomUUID } from 'node:crypto';
import type { Language, Role, User } from '@rental/domain/accounts';
import type { Parties } from '@rental/domain/leases';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';

export function selectIsVerified(userIdColumn: string): RawBuilder<boolean> {
  return sql`EXISTS (SELECT FROM verified_professional WHERE verified_professional.user_id = ${sql.ref(userIdColumn)})`;
}

function selectUsers(database: Database): SelectQueryBuilder<Schema, 'user', User> {
  return database
    .selectFrom('user')
    .select(['id', 'role', 'email', 'displayName', 'language', 'createdAt'])
    .select([sql<boolean>`password_hash IS NOT NULL`.as('hasPassword'), selectIsVerified('user.id').as('isVerified')])
    .where('deletedAt', 'is', null);
}

/** Returns undefined for a deleted account. */
export function findUser(database: Database, userId: string): Promise<User | undefined> {
  return selectUsers(database).where('id', '=', userId).executeTakeFirst();
}

export async function getUser(database: Database, userId: string): Promise<User> {
  return requireFound(await findUser(database, userId), 'User', userId);
}

export function findUserByEmail(database: Database, email: string): Promise<User | undefined> {
  return selectUsers(database).where('email', '=', email).executeTakeFirst();
}

export async function lockUser(transaction: Transaction, userId: string): Promise<User> {
  await transaction.selectFrom('user').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  // A statement that waited for a lock still sees other tables as they were before the wait, so read afterwards.
  return getUser(transaction, userId);
}

/**
 * Holds off a verifier's decision, a rename or an account deletion until the transaction ends.
 * The locks are shared, so that the threads of one agency do not wait for each other.
 */
export async function lockPartiesForShare(transaction: Transaction, { renterId, ownerId }: Parties): Promise<void> {
  const users = transaction.selectFrom('user').select('id').where('id', 'in', [renterId, ownerId]);
  await users.orderBy('id').forShare().execute();
}

/** Excludes the deletion of either account, and another run of the same job. */
export async function lockPartiesForUpdate(transaction: Transaction, { renterId, ownerId }: Parties): Promise<void> {
  await transaction
    .selectFrom('user')
    .select('id')
    .where('id', 'in', [renterId, ownerId])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function findPasswordHash(database: Database, userId: string): Promise<string | undefined> {
  const row = await database.selectFrom('user').select('passwordHash').where('id', '=', userId).executeTakeFirst();
  return row?.passwordHash ?? undefined;
}

export async function insertUser(
  transaction: Transaction,
  fields: { role: Role; email: string; displayName: string; language: Language; createdAt: string },
): Promise<User> {
  const id = randomUUID();
  await transaction
    .insertInto('user')
    .values({ id, ...fields })
    .execute();
  return { id, ...fields, hasPassword: false, isVerified: false };
}

export async function updateUser(
  transaction: Transaction,
  userId: string,
  fields: { displayName?: string; language?: Language; passwordHash?: string; suspendedAt?: string | null },
): Promise<void> {
  await transaction.updateTable('user').set(fields).where('id', '=', userId).execute();
}

export function loadSyncedUsers(database: Database, userId: string, ids: string[]): Promise<User[]> {
  return selectUsers(database).where('id', '=', userId).where('id', 'in', ids).execute();
}

export function createUserChange(userId: string): SyncChange {
  return { collection: 'users', recordId: userId, userIds: [userId] };
}
