import type { Language } from '@rental/domain/accounts';
import type { NotificationType } from '@rental/domain/notifications';

interface NotificationTexts {
  /** Shown on the lock screen, so a title takes no parameters. */
  titles: Record<NotificationType, string>;
  linkInstruction: string;
  emailFooter: string;
}

export const notificationTexts: Record<Language, NotificationTexts> = {
  en: {
    titles: {
      message: 'You have a new message',
      issue_reported: 'An issue was reported',
      urgent_issue_reported: 'An urgent issue was reported',
      issue_resolved: 'An issue was marked as resolved',
      issue_reopened: 'An issue was reopened',
      new_matches: 'New homes match your search',
      invitation: 'A landlord invited you to apply',
      viewing_booked: 'A viewing was booked',
      viewing_moved: 'A viewing was moved',
      viewing_cancelled: 'A viewing was cancelled',
      viewing_soon: 'You have a viewing soon',
      application_submitted: 'You have a new application',
      application_shortlisted: 'Your application was shortlisted',
      application_declined: 'There is a decision on your application',
      application_withdrawn: 'An application was withdrawn',
      lease_sent: 'You have a lease to review and sign',
      lease_signed_by_renter: 'A lease is ready for your signature',
      lease_fully_signed: 'Your lease is fully signed',
      lease_voided: 'A lease was cancelled',
      condition_report_confirmed: 'You have a condition report to review',
      condition_report_changed: 'A condition report changed after you confirmed it',
      condition_report_filed: 'A condition report is in your Vault',
      payment_received: 'Your payment was received',
      charge_added: 'A charge was added to your home',
      payment_reversed: 'A payment record was corrected',
      refund_recorded: 'A refund was recorded',
      charge_cancelled: 'A charge was cancelled',
      receipt_attached: 'A renter sent a receipt',
      payment_due_soon: 'A payment is due soon',
      payment_overdue: 'A payment is overdue',
      deposit_received: 'Your deposit record was updated',
      deposit_deductions_proposed: 'You have deposit deductions to review',
      deposit_deductions_accepted: 'Your deposit deductions were accepted',
      deposit_deductions_disputed: 'Your deposit deductions were disputed',
      deposit_returned: 'Your deposit was settled',
      move_out_requested: 'A renter asked to move out',
      move_out_request_closed: 'A move-out request was closed',
      move_out_recorded: 'Your move-out date was set',
      move_out_cancelled: 'Your move-out was cancelled',
      tenancy_closed: 'A tenancy ended in the app. Its contract is unaffected',
      verification_approved: "You're verified",
      verification_rejected: 'Your verification needs attention',
      verification_revoked: 'Your verification has changed',
    },
    linkInstruction: 'Open Rental Companion on your phone to see it:',
    emailFooter: 'You can turn these emails off in the app, under notification settings.',
  },
};
