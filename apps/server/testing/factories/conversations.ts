import { randomUUID } from 'node:crypto';
import type { ApiInputs } from '@rental/contract';
import type { Conversation, Message, NewMessage, ThreadAddress } from '@rental/domain/conversations';
import type { Listing } from '@rental/domain/listings';
import type { Parties } from '../route-access.ts';
import { createRenter, type TestUser } from './accounts.ts';
import { createActiveListing } from './listings.ts';
import { createVerifiedProfessional } from './verifications.ts';

export interface ThreadScenario extends Parties {
  listing: Listing;
  thread: ThreadAddress;
}

/** Creates a listing that the renter has not written about yet. A party that is left out is created. */
export async function createThreadScenario(parties: Partial<Parties> = {}): Promise<ThreadScenario> {
  const renter = parties.renter ?? (await createRenter());
  const professional = parties.professional ?? (await createVerifiedProfessional());
  const listing = await createActiveListing(professional);
  return { renter, professional, listing, thread: { listingId: listing.id, renterId: renter.id, issueId: null } };
}

export function sendMessage(
  sender: TestUser,
  thread: ThreadAddress,
  overrides?: Partial<NewMessage>,
): Promise<Message> {
  const message = { id: randomUUID(), thread, text: 'Is it still available?', attachmentDocumentId: null };
  return sender.api.conversations.sendMessage({ ...message, ...overrides });
}

export function markReadUpTo(reader: TestUser, { conversationId, sequence }: Message): Promise<void> {
  return reader.api.conversations.markRead({ id: conversationId, sequence });
}

export function buildIssueInput(listingId: string): ApiInputs['conversations']['reportIssue'] {
  return { id: randomUUID(), listingId, title: 'No hot water', description: '', isUrgent: false, documentIds: [] };
}

/** `tenant` must have a tenancy of the listing. */
export function createIssue(
  tenant: TestUser,
  listing: Pick<Listing, 'id'>,
  overrides?: Partial<ApiInputs['conversations']['reportIssue']>,
): Promise<Conversation> {
  return tenant.api.conversations.reportIssue({ ...buildIssueInput(listing.id), ...overrides });
}
