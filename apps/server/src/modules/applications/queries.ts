import { isUnsuccessfulStatus, type Application } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import { sql, type Insertable, type Updateable } from 'kysely';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { lockReadableListing } from '../listings/queries.ts';

export type ClosedApplication = Application & { listingTitle: string };

/** A decline or withdrawal ends the owner's access to everything about the renter but the name. */
function redactApplication(application: Application, userId: string): Application {
  const hasAccessEnded = userId === application.ownerId && isUnsuccessfulStatus(application.status);
  return hasAccessEnded
    ? { ...application, profileSnapshot: null, comparableIncome: null, documents: [] }
    : application;
}

export async function loadSyncedApplications(
  database: Database,
  userId: string,
  ids: string[],
): Promise<Application[]> {
  const applications = await database
    .selectFrom('application')
    .selectAll()
    .where('id', 'in', ids)
    .where((expression) =>
      expression('renterId', '=', userId).or(expression('ownerId', '=', userId).and('submittedAt', 'is not', null)),
    )
    .execute();
  return applications.map((application) => redactApplication(application, userId));
}

export async function findPartyApplication(
  database: Database,
  applicationId: string,
  userId: string,
): Promise<Application | undefined> {
  const [application] = await loadSyncedApplications(database, userId, [applicationId]);
  return application;
}

async function getPartyApplication(database: Database, applicationId: string, userId: string): Promise<Application> {
  return requireFound(await findPartyApplication(database, applicationId, userId), 'Application', applicationId);
}

/** Takes the listing's lock, which guards all of that listing's applications and leases. */
export async function lockPartyApplication(
  transaction: Transaction,
  applicationId: string,
  userId: string,
): Promise<{ listing: Listing; application: Application }> {
  const { listingId } = await getPartyApplication(transaction, applicationId, userId);
  const listing = await lockReadableListing(transaction, listingId, userId);
  return { listing, application: await getPartyApplication(transaction, applicationId, userId) };
}

/** Includes drafts, so the result must not reach the owner. */
export function findOpenApplications(
  database: Database,
  { listingIds, renterId }: { listingIds: string[]; renterId?: string },
): Promise<Application[]> {
  return database
    .selectFrom('application')
    .selectAll()
    .where('listingId', '=', sql<string>`ANY(${listingIds})`)
    .where(({ and }) => and({ renterId }))
    .where('closedAt', 'is', null)
    .execute();
}

export function insertApplication(
  transaction: Transaction,
  application: Insertable<Schema['application']>,
): Promise<Application> {
  return transaction.insertInto('application').values(application).returningAll().executeTakeFirstOrThrow();
}

export function updateApplication(
  transaction: Transaction,
  applicationId: string,
  columns: Updateable<Schema['application']> & { updatedAt: string },
): Promise<Application> {
  return transaction
    .updateTable('application')
    .set(columns)
    .where('id', '=', applicationId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function markApplicationsClosed(
  transaction: Transaction,
  applications: Application[],
  columns: Pick<Application, 'status' | 'declineReason'> & { closedAt: string },
): Promise<ClosedApplication[]> {
  return transaction
    .updateTable('application')
    .set({ ...columns, updatedAt: columns.closedAt })
    .where('id', '=', sql<string>`ANY(${applications.map(({ id }) => id)})`)
    .returningAll()
    .returning(sql<string>`(SELECT title FROM listing WHERE listing.id = listing_id)`.as('listingTitle'))
    .execute();
}

export function createApplicationChange({ id, renterId, ownerId, submittedAt }: Application): SyncChange {
  return { collection: 'applications', recordId: id, userIds: submittedAt ? [renterId, ownerId] : [renterId] };
}
