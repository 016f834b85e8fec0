import type { CollectionName } from '@rental/contract';
import type { Document } from '@rental/domain/documents';
import type { ConditionReport } from '@rental/domain/inspections';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { Database } from '../../infrastructure/database/connection.ts';

const BATCH_SIZE = 500;

export async function getSessionUserId(database: Database, sessionId: string): Promise<string> {
  const session = await database.selectFrom('session').select('userId').where('id', '=', sessionId).executeTakeFirst();
  return requireFound(session, 'Session', sessionId).userId;
}

export async function findSyncedCollections(database: Database, userId: string): Promise<CollectionName[]> {
  const rows = await database
    .selectFrom('syncChange')
    .select('collection')
    .distinct()
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ collection }) => collection);
}

export async function findSyncedIds(
  database: Database,
  userId: string,
  collection: CollectionName,
  previousId = '00000000-0000-0000-0000-000000000000',
): Promise<string[]> {
  const rows = await database
    .selectFrom('syncChange')
    .select('recordId')
    .where(({ and }) => and({ userId, collection }))
    .where('recordId', '>', previousId)
    .orderBy('recordId')
    .limit(BATCH_SIZE)
    .execute();
  return rows.map(({ recordId }) => recordId);
}

/** The user's records that no phone stores. */
export async function findUnsyncedRecords(database: Database, userId: string): Promise<Record<string, object[]>> {
  return {
    devices: await database
      .selectFrom('session')
      .select(['deviceName', 'signInMethod', 'createdAt', 'refreshedAt'])
      .where('userId', '=', userId)
      .execute(),
    reports: await database
      .selectFrom('report')
      .select(['listingTitle', 'subject', 'reason', 'details', 'createdAt'])
      .where('reporterId', '=', userId)
      .execute(),
    signatures: await database.selectFrom('leaseSignature').selectAll().where('signerId', '=', userId).execute(),
  };
}

export function findOwnerDocuments(database: Database, ownerId: string): Promise<Document[]> {
  return database.selectFrom('document').selectAll().where('ownerId', '=', ownerId).execute();
}

export async function findOwnerPhotoIds(database: Database, ownerId: string): Promise<string[]> {
  const photos = await database.selectFrom('photo').select('id').where('ownerId', '=', ownerId).execute();
  return photos.map(({ id }) => id);
}

export function findPartyReports(database: Database, userId: string): Promise<ConditionReport[]> {
  return database
    .selectFrom('conditionReport')
    .selectAll()
    .where(({ or }) => or({ renterId: userId, ownerId: userId }))
    .execute();
}
