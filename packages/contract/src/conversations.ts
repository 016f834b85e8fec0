import { Conversation, IssueFields, IssueStatus, Message, NewMessage } from '@rental/domain/conversations';
import { Id, type } from '@rental/domain/values';
import { defineRoute, NoContent } from './define-route.ts';

export const routes = {
  sendMessage: defineRoute('POST', '/messages').input(NewMessage).output(Message),
  /** Marks the other party's messages up to `sequence` as read. */
  markRead: defineRoute('POST', '/conversations/{id}/read')
    .input(type({ id: Id, sequence: '1 <= number.integer <= 2147483647' }))
    .output(NoContent),
  reportIssue: defineRoute('POST', '/issues')
    .input(IssueFields.merge({ id: Id, listingId: Id }))
    .output(Conversation),
  setIssueStatus: defineRoute('PUT', '/issues/{id}/status')
    .input(type({ id: Id, status: IssueStatus }))
    .output(Conversation),
};

export const collections = { conversations: Conversation, messages: Message };

export const errorStatuses = { MESSAGE_LIMIT_REACHED: 429, THREAD_READ_ONLY: 409 };
