import { Id, Instant, type } from '../values/index.ts';

export const NOTIFICATION_CATEGORIES = [
  'messages',
  'issues',
  'matches',
  'viewings',
  'applications',
  'leases',
  'payments',
  'verification',
] as const;
export const NotificationCategory = type.enumerated(...NOTIFICATION_CATEGORIES);
export type NotificationCategory = typeof NotificationCategory.infer;

/** Add a new type here. The type check then asks for its text on the server and on the phone. */
const categoriesByType = {
  message: 'messages',
  issue_reported: 'issues',
  urgent_issue_reported: 'issues',
  issue_resolved: 'issues',
  issue_reopened: 'issues',
  new_matches: 'matches',
  invitation: 'matches',
  viewing_offered: 'viewings',
  viewing_booked: 'viewings',
  viewing_moved: 'viewings',
  viewing_cancelled: 'viewings',
  viewing_soon: 'viewings',
  application_submitted: 'applications',
  application_shortlisted: 'applications',
  application_declined: 'applications',
  application_withdrawn: 'applications',
  lease_sent: 'leases',
  lease_signed_by_renter: 'leases',
  lease_fully_signed: 'leases',
  lease_voided: 'leases',
  condition_report_confirmed: 'leases',
  condition_report_changed: 'leases',
  condition_report_filed: 'leases',
  payment_received: 'payments',
  charge_added: 'payments',
  payment_reversed: 'payments',
  refund_recorded: 'payments',
  charge_cancelled: 'payments',
  receipt_attached: 'payments',
  payment_due_soon: 'payments',
  payment_overdue: 'payments',
  deposit_received: 'payments',
  deposit_deductions_proposed: 'payments',
  deposit_deductions_accepted: 'payments',
  deposit_deductions_disputed: 'payments',
  deposit_returned: 'payments',
  move_out_requested: 'leases',
  move_out_request_closed: 'leases',
  move_out_recorded: 'leases',
  move_out_cancelled: 'leases',
  tenancy_closed: 'leases',
  verification_approved: 'verification',
  verification_rejected: 'verification',
  verification_revoked: 'verification',
} as const satisfies Record<string, NotificationCategory>;

export type NotificationType = keyof typeof categoriesByType;
// `Object.keys` widens the keys to `string`.
export const NotificationType = type.enumerated(...(Object.keys(categoriesByType) as NotificationType[]));

export function getNotificationCategory(notificationType: NotificationType): NotificationCategory {
  return categoriesByType[notificationType];
}

export const Notification = type({
  id: Id,
  type: NotificationType,
  /** What it is about, such as a listing's title. The app and email show it; the lock screen does not. */
  subject: 'string',
  /** The route in the app that it opens. */
  path: 'string',
  createdAt: Instant,
  readAt: Instant.or('null'),
});
export type Notification = typeof Notification.infer;

/** `id` is the user's id. A user without this record has every category on. */
export const NotificationSettings = type({ id: Id, disabledCategories: NotificationCategory.array() });
export type NotificationSettings = typeof NotificationSettings.infer;

export const PushToken = type(/^Expo(?:nent)?PushToken\[[!-~]{1,200}\]$/).describe('an Expo push token');
