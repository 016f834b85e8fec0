import { getNextApplicationStatus, type Application } from '@rental/domain/applications';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { revokeDocumentAccess } from '../documents/grant-queries.ts';
import { voidPendingLeases } from '../leases/queries.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { announceEvents, buildEventNotification, type Announcement } from './announce-event.ts';
import { createApplicationChange, markApplicationsClosed, type ClosedApplication } from './queries.ts';

type ClosingReason = 'withdrawn' | NonNullable<Application['declineReason']>;

function buildAnnouncement({
  id,
  status,
  listingId,
  listingTitle,
  ownerId,
  renterId,
}: ClosedApplication): Announcement {
  const isDeclined = status === 'declined';
  return {
    event: isDeclined ? 'application_declined' : 'application_withdrawn',
    path: `/applications/${id}`,
    listing: { id: listingId, ownerId, title: listingTitle },
    renterId,
    recipient: isDeclined ? 'renter' : 'owner',
  };
}

async function announceClosures(
  transaction: Transaction,
  clock: Clock,
  applications: ClosedApplication[],
): Promise<SyncChange[]> {
  const announcements = applications.filter(({ submittedAt }) => submittedAt).map(buildAnnouncement);
  // A draft gets no thread event, which would reveal it to the owner.
  const draftNotifications = applications
    .filter(({ submittedAt, status }) => !submittedAt && status === 'declined')
    .map((draft) => buildEventNotification(buildAnnouncement(draft)));
  return [
    ...(await announceEvents(transaction, clock, announcements)),
    ...(await createNotifications(transaction, clock, draftNotifications)),
  ];
}

/** Declines or withdraws applications of locked listings, which voids their leases and ends their document grants. */
export async function closeApplications(
  transaction: Transaction,
  clock: Clock,
  applications: Application[],
  reason: ClosingReason,
): Promise<SyncChange[]> {
  if (applications.length === 0) {
    return [];
  }
  const now = getInstant(clock);
  let closedApplications: ClosedApplication[] = [];
  for (const [status, group] of Map.groupBy(applications, ({ status }) => status)) {
    const closedGroup = await markApplicationsClosed(transaction, group, {
      status: getNextApplicationStatus(status, reason === 'withdrawn' ? 'withdraw' : 'decline'),
      declineReason: reason === 'withdrawn' ? null : reason,
      closedAt: now,
    });
    closedApplications = closedApplications.concat(closedGroup);
  }

  const applicationIds = applications.map(({ id }) => id);
  return [
    ...closedApplications.map(createApplicationChange),
    ...(await voidPendingLeases(transaction, applicationIds, now)),
    ...(await announceClosures(transaction, clock, closedApplications)),
    ...(await revokeDocumentAccess(transaction, applicationIds)),
  ];
}
