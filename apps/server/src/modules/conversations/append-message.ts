import type { NewMessage } from '@rental/domain/conversations';
import { getCounterpartId } from '@rental/domain/leases';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { deriveId } from '../../infrastructure/derive-id.ts';
import { copyDocument } from '../documents/copy-document.ts';
import { lockOwnerDocument } from '../documents/queries.ts';
import { findRecipientDocumentId, insertMessage } from './message-queries.ts';
import type { ConversationRow } from './queries.ts';

/** Gives the other party a copy, unless they still have one. Copies are outside quotas, so repeats must not add up. */
async function shareDocument(
  transaction: Transaction,
  context: UserContext,
  conversation: ConversationRow,
  { messageId, documentId }: { messageId: string; documentId: string },
): Promise<{ copyId: string; changes: SyncChange[] }> {
  const source = await lockOwnerDocument(transaction, documentId, context.user.id);
  const ownerId = getCounterpartId(conversation, context.user.id);
  const existingCopyId = await findRecipientDocumentId(transaction, source, ownerId);
  if (existingCopyId) {
    return { copyId: existingCopyId, changes: [] };
  }
  const id = deriveId(context, 'attachment', messageId);
  // Someone else's passport must not count as the recipient's own ID document.
  const copy = await copyDocument(context, transaction, { ...source, category: 'other' }, { id, ownerId });
  return { copyId: copy.document.id, changes: [copy.change] };
}

/** Adds a message from the signed-in user. The caller must hold the conversation's lock. */
export async function appendMessage(
  transaction: Transaction,
  context: UserContext,
  conversation: ConversationRow,
  { id, text, attachmentDocumentId }: Omit<NewMessage, 'thread'>,
): Promise<SyncChange[]> {
  const attachment = attachmentDocumentId
    ? await shareDocument(transaction, context, conversation, { messageId: id, documentId: attachmentDocumentId })
    : { copyId: null, changes: [] };
  const messageChanges = await insertMessage(transaction, conversation, {
    id,
    text,
    senderId: context.user.id,
    senderDocumentId: attachmentDocumentId,
    recipientDocumentId: attachment.copyId,
    sentAt: getInstant(context.clock),
  });
  return [...attachment.changes, ...messageChanges];
}
