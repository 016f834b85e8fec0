import type { NotificationCategory, NotificationType } from '@rental/domain/notifications';

export const texts = {
  title: 'Notifications',
  titleWithCount: 'Notifications, {{count}} unread',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  emptyTitle: "You're all caught up",
  emptyMessage: 'Messages, decisions, leases and payments show up here.',
  types: {
    message: 'New message',
    issue_reported: 'Issue reported',
    urgent_issue_reported: 'Urgent issue reported',
    issue_resolved: 'Issue resolved',
    issue_reopened: 'Issue reopened',
    new_matches: 'New homes match your search',
    application_submitted: 'New application',
    application_shortlisted: "You're on the shortlist",
    application_declined: 'Application declined',
    application_withdrawn: 'Application withdrawn',
    lease_sent: 'Lease ready to review and sign',
    lease_signed_by_renter: 'Lease ready for your signature',
    lease_fully_signed: 'Lease fully signed',
    lease_voided: 'Lease cancelled',
    payment_received: 'Payment received',
    charge_added: 'Charge added',
    verification_approved: "You're verified",
    verification_rejected: 'Verification not approved',
    verification_revoked: 'Verification revoked',
  } satisfies Record<NotificationType, string>,
  settings: {
    title: 'Notification settings',
    heading: 'Tell me about',
    byPush: 'These arrive as notifications on this phone.',
    byEmail: 'Without notifications on a phone, these arrive by email.',
    footnote: 'Whatever you turn off still shows under the bell in the app.',
  },
  categories: {
    messages: { label: 'Messages', hint: 'When someone writes to you' },
    issues: { label: 'Issues', hint: 'Reported, resolved or reopened' },
    matches: { label: 'New matches', hint: 'Homes that fit your search' },
    applications: { label: 'Applications', hint: 'Every change of status' },
    leases: { label: 'Leases', hint: 'To sign, signed or cancelled' },
    payments: { label: 'Payments', hint: 'Rent, charges and receipts' },
    verification: { label: 'Verification', hint: 'Decisions on your identity and licence' },
  } satisfies Record<NotificationCategory, object>,
  permission: {
    requestable: {
      message: 'Hear about replies and decisions right away. Your lock screen never shows names or messages.',
      action: 'Turn on notifications',
    },
    blocked: { message: "Notifications are turned off in this phone's settings.", action: 'Open settings' },
  },
} as const;

export const errors = {} as const;
