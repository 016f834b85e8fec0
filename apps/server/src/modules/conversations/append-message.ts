import { randomUUID } from 'node:crypto';
import type { NewMessage } from '@rental/domain/conversations';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { copyDocument } from '../documents/copy-document.ts';
import { lockOwnerDocuments } from '../documents/queries.ts';
import { findRecipientDocumentId, insertMessage } from './message-queries.ts';
import { getCounterpartId, type ConversationRow } from './queries.ts';

/** Gives the other party a copy, unless they still have one. Copies are outside quotas, so repeats must not add up. */
async function shareDocument(
  transaction: Transaction,
  context: UserContext,
  conversation: ConversationRow,
  documentId: string,
): Promise<{ copyId: string; changes: SyncChange[] }> {
  const [lockedDocument] = await lockOwnerDocuments(transaction, [documentId], context.user.id);
  const source = requireFound(lockedDocument, 'Document', documentId);
  const ownerId = getCounterpartId(conversation, context.user.id);
  const existingCopyId = await findRecipientDocumentId(transaction, source, ownerId);
  if (existingCopyId) {
    return { copyId: existingCopyId, changes: [] };
  }
  // Someone else's passport must not count as the recipient's own ID document.
  const copy = await copyDocument(
    context,
    transaction,
    { ...source, category: 'other' },
    { id: randomUUID(), ownerId },
  );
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
    ? await shareDocument(transaction, context, conversation, attachmentDocumentId)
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
