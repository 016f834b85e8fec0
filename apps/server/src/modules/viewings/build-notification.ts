import type { LeaseParty } from '@rental/domain/leases';
import type { NotificationType } from '@rental/domain/notifications';
import type { Viewing } from '@rental/domain/viewings';
import type { NewNotification } from '../notifications/queries.ts';

export function buildViewingNotification(
  viewing: Viewing,
  type: NotificationType,
  recipient: LeaseParty,
): NewNotification {
  const path = recipient === 'renter' ? `/viewings/${viewing.id}` : `/my-listings/${viewing.listingId}/viewings`;
  return { userId: viewing[`${recipient}Id`], type, subject: viewing.listingTitle, path };
}
