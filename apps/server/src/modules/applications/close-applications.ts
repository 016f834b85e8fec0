import { getNextApplicationStatus, type Application } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { revokeDocumentAccess } from '../documents/grant-queries.ts';
import { voidPendingLeases } from '../leases/queries.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { announceEvent } from './announce-event.ts';
import { createApplicationChange, updateApplication } from './queries.ts';

interface Closure {
  listing: Listing;
  applications: Application[];
  reason: 'withdrawn' | NonNullable<Application['declineReason']>;
}

async function announceClosure(
  transaction: Transaction,
  clock: Clock,
  listing: Listing,
  { id, status, renterId, submittedAt }: Application,
): Promise<SyncChange[]> {
  const path = `/applications/${id}`;
  const isDeclined = status === 'declined';
  const event = isDeclined ? 'application_declined' : 'application_withdrawn';
  if (submittedAt) {
    const recipient = isDeclined ? 'renter' : 'owner';
    return announceEvent(transaction, clock, { event, path, listing, renterId, recipient });
  }
  // A thread event would reveal the draft to the owner.
  return isDeclined
    ? createNotifications(transaction, clock, [{ userId: renterId, type: event, subject: listing.title, path }])
    : [];
}

/** Declines or withdraws applications of a locked listing, which voids their leases and ends their document grants. */
export async function closeApplications(
  transaction: Transaction,
  clock: Clock,
  { listing, applications, reason }: Closure,
): Promise<SyncChange[]> {
  if (applications.length === 0) {
    return [];
  }
  const now = getInstant(clock);
  const applicationIds = applications.map(({ id }) => id);
  const changes = await voidPendingLeases(transaction, applicationIds, now);
  for (const { id, status } of applications) {
    const application = await updateApplication(transaction, id, {
      status: getNextApplicationStatus(status, reason === 'withdrawn' ? 'withdraw' : 'decline'),
      declineReason: reason === 'withdrawn' ? null : reason,
      closedAt: now,
      updatedAt: now,
    });
    changes.push(
      createApplicationChange(application),
      ...(await announceClosure(transaction, clock, listing, application)),
    );
  }
  return [...changes, ...(await revokeDocumentAccess(transaction, applicationIds))];
}
