import type { User } from '@rental/domain/accounts';
import { sql } from 'kysely';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { revokeDocumentAccess } from '../documents/grant-queries.ts';
import { createLeaseChange } from '../leases/queries.ts';
import { createViewingChange } from '../viewings/queries.ts';

type TableColumn = { [Table in keyof Schema]: [Table, keyof Schema[Table]] }[keyof Schema];

/** The rows that only the user has a use for, as a table and its user id column, in foreign key order. */
const ownRowColumns: TableColumn[] = [
  ['session', 'userId'],
  ['recordIdClaim', 'userId'],
  ['profile', 'id'],
  ['savedSignature', 'id'],
  ['leaseTemplate', 'ownerId'],
  ['searchPreference', 'id'],
  ['listingMark', 'userId'],
  ['listingAlert', 'userId'],
  ['listingReader', 'userId'],
  ['listingFollower', 'userId'],
  ['invitation', 'renterId'],
  ['applicationNote', 'ownerId'],
  ['report', 'reporterId'],
  ['report', 'professionalId'],
  ['verification', 'userId'],
  ['verifiedProfessional', 'userId'],
  ['listingImport', 'ownerId'],
  ['photo', 'ownerId'],
  ['upload', 'ownerId'],
  ['document', 'ownerId'],
  ['notification', 'userId'],
  ['notificationSettings', 'userId'],
  ['emailedThread', 'userId'],
  ['syncChange', 'userId'],
];

async function revokeAllGrants(transaction: Transaction, userId: string): Promise<SyncChange[]> {
  // An OR across the two tables could use no index.
  const grants = await transaction
    .selectFrom('documentGrant')
    .innerJoin('document', 'document.id', 'documentGrant.documentId')
    .select('sourceId')
    .where('ownerId', '=', userId)
    .union(transaction.selectFrom('documentGrant').select('sourceId').where('granteeId', '=', userId))
    .execute();
  return revokeDocumentAccess(
    transaction,
    grants.map(({ sourceId }) => sourceId),
  );
}

async function deleteVoidLeases(transaction: Transaction, userId: string): Promise<SyncChange[]> {
  const voidLeaseIds = transaction
    .selectFrom('lease')
    .select('id')
    .where('status', '=', 'void')
    .where(({ or }) => or({ renterId: userId, ownerId: userId }));
  await transaction.deleteFrom('leaseSignature').where('leaseId', 'in', voidLeaseIds).execute();
  const leases = await transaction.deleteFrom('lease').where('id', 'in', voidLeaseIds).returningAll().execute();
  return leases.map(createLeaseChange);
}

/** Deletes a renter's applications. Of one that a signed lease refers to, only the name remains. */
async function eraseRenterApplications(transaction: Transaction, renterId: string): Promise<SyncChange[]> {
  const applications = await transaction
    .updateTable('application')
    .set({ profileSnapshot: null, comparableIncome: null, documents: '[]' })
    .where('renterId', '=', renterId)
    .returning(['id', 'ownerId', 'submittedAt'])
    .execute();
  await sql`
    DELETE FROM application_note USING application
    WHERE application.id = application_note.id AND renter_id = ${renterId}
  `.execute(transaction);
  await sql`
    DELETE FROM application
    WHERE renter_id = ${renterId} AND NOT EXISTS (SELECT FROM lease WHERE application_id = application.id)
  `.execute(transaction);
  // An owner must not learn that a draft existed.
  const submittedApplications = applications.filter(({ submittedAt }) => submittedAt !== null);
  return submittedApplications.flatMap(({ id, ownerId }) => [
    { collection: 'applications', recordId: id, userIds: [ownerId] },
    { collection: 'applicationNotes', recordId: id, userIds: [ownerId] },
  ]);
}

async function eraseViewingNames(transaction: Transaction, renterId: string): Promise<SyncChange[]> {
  const viewings = await transaction
    .updateTable('viewing')
    .from('viewingSlot')
    .set({ renterName: '' })
    .whereRef('viewingSlot.id', '=', 'viewing.slotId')
    .where('renterId', '=', renterId)
    .returning(['viewing.id', 'renterId', 'ownerId'])
    .execute();
  return viewings.map(createViewingChange);
}

/** Removes the user's data from records that another party also reads. */
export async function eraseSharedRecords(transaction: Transaction, userId: string): Promise<SyncChange[]> {
  return [
    ...(await deleteVoidLeases(transaction, userId)),
    ...(await eraseRenterApplications(transaction, userId)),
    ...(await eraseViewingNames(transaction, userId)),
    ...(await revokeAllGrants(transaction, userId)),
  ];
}

/** Deletes drafts. A published listing keeps its title and address only if a renter's records show them. */
export async function eraseListings(transaction: Transaction, ownerId: string): Promise<void> {
  await transaction.deleteFrom('listing').where('ownerId', '=', ownerId).where('status', '=', 'draft').execute();
  const hasReader = sql`EXISTS (SELECT FROM listing_reader WHERE listing_id = listing.id)`;
  const hasFollower = sql`EXISTS (SELECT FROM listing_follower WHERE listing_id = listing.id)`;
  await transaction
    .updateTable('listing')
    .set({
      title: sql`CASE WHEN ${hasReader} OR ${hasFollower} THEN title ELSE '' END`,
      addressLine: sql`CASE WHEN ${hasReader} THEN address_line ELSE '' END`,
      description: '',
      photoIds: [],
      coverThumbhash: null,
    })
    .where('ownerId', '=', ownerId)
    .execute();
}

/** A slot can hold the owner's video link. It stays only if a renter's viewing refers to it. */
export async function deleteUnbookedSlots(transaction: Transaction, ownerId: string): Promise<void> {
  await sql`
    DELETE FROM viewing_slot USING listing
    WHERE listing.id = listing_id AND listing.owner_id = ${ownerId}
      AND NOT EXISTS (SELECT FROM viewing WHERE slot_id = viewing_slot.id)
  `.execute(transaction);
}

export async function deleteOwnRows(transaction: Transaction, { id, email }: User): Promise<void> {
  for (const [table, column] of ownRowColumns) {
    await sql`DELETE FROM ${sql.table(table)} WHERE ${sql.ref(column)} = ${id}`.execute(transaction);
  }
  await transaction.deleteFrom('emailCode').where('email', '=', email).execute();
}

/** The row stays for the foreign keys. So does the name, if it labels a thread that another party keeps. */
export async function anonymizeUser(transaction: Transaction, userId: string, deletedAt: string): Promise<void> {
  const hasConversation = sql`EXISTS (SELECT FROM conversation WHERE renter_id = ${userId} OR owner_id = ${userId})`;
  await transaction
    .updateTable('user')
    .set({
      email: '',
      passwordHash: null,
      displayName: sql`CASE WHEN ${hasConversation} THEN display_name ELSE '' END`,
      deletedAt,
    })
    .where('id', '=', userId)
    .execute();
}
