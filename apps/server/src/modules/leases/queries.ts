import type { Application } from '@rental/domain/applications';
import { PENDING_LEASE_STATUSES, type Lease, type LeaseParty, type Signature } from '@rental/domain/leases';
import type { Listing } from '@rental/domain/listings';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { lockPartyApplication } from '../applications/queries.ts';

export interface LockedLease {
  listing: Listing;
  application: Application;
  lease: Lease;
}

function selectSignature(party: LeaseParty): RawBuilder<Signature | null> {
  return sql`(
    SELECT jsonb_build_object('name', name, 'path', path) FROM lease_signature WHERE lease_id = lease.id AND party = ${party}
  )`;
}

function selectSignedAt(party: LeaseParty): RawBuilder<string | null> {
  return sql`(SELECT signed_at FROM lease_signature WHERE lease_id = lease.id AND party = ${party})`;
}

export function loadSyncedLeases(database: Database, userId: string, ids: string[]): Promise<Lease[]> {
  return database
    .selectFrom('lease')
    .selectAll()
    .select([
      selectSignature('renter').as('renterSignature'),
      selectSignature('owner').as('ownerSignature'),
      selectSignedAt('renter').as('renterSignedAt'),
      selectSignedAt('owner').as('ownerSignedAt'),
    ])
    .where('id', 'in', ids)
    .where(({ or }) => or({ renterId: userId, ownerId: userId }))
    .execute();
}

export async function findPartyLease(database: Database, leaseId: string, userId: string): Promise<Lease | undefined> {
  const [lease] = await loadSyncedLeases(database, userId, [leaseId]);
  return lease;
}

export async function getPartyLease(database: Database, leaseId: string, userId: string): Promise<Lease> {
  return requireFound(await findPartyLease(database, leaseId, userId), 'Lease', leaseId);
}

export async function lockPartyLease(transaction: Transaction, leaseId: string, userId: string): Promise<LockedLease> {
  const { applicationId } = await getPartyLease(transaction, leaseId, userId);
  const { listing, application } = await lockPartyApplication(transaction, applicationId, userId);
  return { listing, application, lease: await getPartyLease(transaction, leaseId, userId) };
}

export async function hasPendingLease(database: Database, listingId: string): Promise<boolean> {
  const lease = await database
    .selectFrom('lease')
    .select('id')
    .where('listingId', '=', listingId)
    .where('status', 'in', PENDING_LEASE_STATUSES)
    .executeTakeFirst();
  return lease !== undefined;
}

export function listPendingRenewals(database: Database, userId: string): Promise<{ id: string }[]> {
  return database
    .selectFrom('lease')
    .select('id')
    .where(({ or }) => or({ renterId: userId, ownerId: userId }))
    .where('status', 'in', PENDING_LEASE_STATUSES)
    .where('previousLeaseId', 'is not', null)
    .orderBy('listingId')
    .execute();
}

export async function insertLease(transaction: Transaction, lease: Insertable<Schema['lease']>): Promise<Lease> {
  await transaction.insertInto('lease').values(lease).execute();
  return getPartyLease(transaction, lease.id, lease.ownerId);
}

/** Accepts only the columns that may change after a lease is sent. */
export async function updateLease(
  transaction: Transaction,
  leaseId: string,
  columns: Partial<Pick<Lease, 'status' | `${LeaseParty}ViewedAt` | `${LeaseParty}DocumentId`>>,
): Promise<void> {
  await transaction.updateTable('lease').set(columns).where('id', '=', leaseId).execute();
}

export async function voidPendingLeases(
  transaction: Transaction,
  applicationIds: string[],
  voidedAt: string,
): Promise<SyncChange[]> {
  const leases = await transaction
    .updateTable('lease')
    .set({ status: 'void', voidedAt })
    .where('applicationId', '=', sql<string>`ANY(${applicationIds})`)
    .where('status', 'in', PENDING_LEASE_STATUSES)
    .returning(['id', 'renterId', 'ownerId'])
    .execute();
  return leases.map(createLeaseChange);
}

export function createLeaseChange({ id, renterId, ownerId }: Pick<Lease, 'id' | 'renterId' | 'ownerId'>): SyncChange {
  return { collection: 'leases', recordId: id, userIds: [renterId, ownerId] };
}
