import type { Conversation, Message } from '@rental/domain/conversations';
import type { Generated, GeneratedAlways } from 'kysely';

export interface Tables {
  conversation: Pick<Conversation, 'id' | 'listingId' | 'renterId' | 'ownerId' | 'issueTitle' | 'issueStatus'> & {
    isIssue: GeneratedAlways<boolean>;
    isUrgent: Generated<boolean>;
  };
  message: Omit<Message, 'text' | 'attachmentDocumentId'> & {
    text: Generated<string>;
    senderDocumentId: string | null;
    recipientDocumentId: string | null;
  };
}
