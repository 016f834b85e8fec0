import { createTextSchema, Id, Instant, type } from '../values/index.ts';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_ISSUE_PHOTO_COUNT = 10;

const MessageText = createTextSchema(0, MAX_MESSAGE_LENGTH);

export const ThreadEvent = type.enumerated(
  'application_submitted',
  'application_shortlisted',
  'application_declined',
  'application_withdrawn',
  'lease_sent',
  'lease_signed_by_renter',
  'lease_fully_signed',
  'lease_voided',
  'move_out_requested',
  'move_out_request_closed',
  'move_out_recorded',
  'move_out_cancelled',
  'issue_resolved',
  'issue_reopened',
);
export type ThreadEvent = typeof ThreadEvent.infer;

export const IssueStatus = type("'open' | 'resolved'");
export type IssueStatus = typeof IssueStatus.infer;

export const IssueFields = type({
  title: createTextSchema(1, 120),
  description: MessageText,
  isUrgent: 'boolean',
  documentIds: Id.array().atMostLength(MAX_ISSUE_PHOTO_COUNT),
});
export type IssueFields = typeof IssueFields.infer;

/** Names a thread without its id, because a general thread does not exist before its first message. */
export const ThreadAddress = type({
  listingId: Id,
  renterId: Id,
  /** The id of an issue's conversation, or null for the general thread. */
  issueId: Id.or('null'),
});
export type ThreadAddress = typeof ThreadAddress.infer;

export const NewMessage = type({
  id: Id,
  thread: ThreadAddress,
  text: MessageText,
  attachmentDocumentId: Id.or('null'),
}).narrow(
  ({ text, attachmentDocumentId }, context) =>
    text !== '' || attachmentDocumentId !== null || context.mustBe('a message with text or an attachment'),
);
export type NewMessage = typeof NewMessage.infer;

/** A conversation as one of its two parties sees it. */
export const Conversation = type({
  id: Id,
  listingId: Id,
  renterId: Id,
  ownerId: Id,
  counterpartName: 'string',
  isIssue: 'boolean',
  issueTitle: 'string | null',
  issueStatus: IssueStatus.or('null'),
  isUrgent: 'boolean',
  readOnlyReason: "'owner_unverified' | 'account_deleted' | null",
  lastMessageId: Id,
  lastMessageAt: Instant,
  unreadCount: 'number.integer',
  isUnread: 'boolean',
});
export type Conversation = typeof Conversation.infer;

/** Either what a party wrote, or an event, which has no sender. */
export const Message = type({
  id: Id,
  conversationId: Id,
  /** The position in its conversation, from 1. */
  sequence: 'number.integer',
  senderId: Id.or('null'),
  text: 'string',
  /** The reader's own document: the original for the sender, and a copy for the recipient. */
  attachmentDocumentId: Id.or('null'),
  event: ThreadEvent.or('null'),
  /** The route in the app that the event opens. */
  eventPath: 'string | null',
  sentAt: Instant,
  readAt: Instant.or('null'),
});
export type Message = typeof Message.infer;
