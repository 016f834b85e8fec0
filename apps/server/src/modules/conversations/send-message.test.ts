import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@rental/domain/values';
import { createApplicationScenario } from '@rental/server/testing/factories/applications';
import { createThreadScenario, markReadUpTo, sendMessage } from '@rental/server/testing/factories/conversations';
import { createDocument } from '@rental/server/testing/factories/documents';
import {
  createVerifiedProfessional,
  revokeProfessional,
  verifyProfessional,
} from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';

const { clock, context } = getTestServer();

describe('threads', () => {
  test('a first message starts a thread for the professional', async () => {
    const { renter, professional, thread } = await createThreadScenario();

    const message = await sendMessage(renter, thread);

    expect(await pullRecords(professional, 'conversations')).toMatchObject([
      { counterpartName: 'Rita Okafor', lastMessageId: message.id, unreadCount: 1, readOnlyReason: null },
    ]);
  });

  test('concurrent first messages get consecutive positions in one thread', async () => {
    const { renter, thread } = await createThreadScenario();

    const messages = await Promise.all(Array.from({ length: 5 }, () => sendMessage(renter, thread)));

    expect(messages.map(({ sequence }) => sequence).sort()).toEqual([1, 2, 3, 4, 5]);
  });

  test('a message joins the thread that an application started', async () => {
    const { renter, professional, listing } = await createApplicationScenario();
    const [{ conversationId }] = await pullRecords(renter, 'messages');

    const message = await sendMessage(professional, { listingId: listing.id, renterId: renter.id, issueId: null });

    expect(message).toMatchObject({ conversationId, sequence: 2 });
  });

  test('a professional cannot write to a renter who has not been in touch', async () => {
    const { professional, thread } = await createThreadScenario();

    await expect(sendMessage(professional, thread)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('a professional cannot start a thread as its renter', async () => {
    const { thread } = await createThreadScenario();
    const sender = await createVerifiedProfessional();

    await expect(sendMessage(sender, { ...thread, renterId: sender.id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('no thread starts on an archived listing', async () => {
    const { renter, professional, listing, thread } = await createThreadScenario();
    await professional.api.listings.archive({ id: listing.id });

    await expect(sendMessage(renter, thread)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('a thread continues after its listing is archived', async () => {
    const { renter, professional, listing, thread } = await createThreadScenario();
    await sendMessage(renter, thread);
    await professional.api.listings.archive({ id: listing.id });

    expect(await sendMessage(renter, thread)).toMatchObject({ sequence: 2 });
  });
});

describe('retries', () => {
  test('concurrent attempts with one id store one message', async () => {
    const { renter, professional, thread } = await createThreadScenario();
    const id = randomUUID();

    await Promise.all(Array.from({ length: 5 }, () => sendMessage(renter, thread, { id })));

    expect(await pullRecords(professional, 'messages')).toMatchObject([{ id }]);
  });

  test('a retry succeeds after the thread has become read-only', async () => {
    const { renter, professional, thread } = await createThreadScenario();
    const message = await sendMessage(renter, thread);
    await revokeProfessional(professional);

    expect(await sendMessage(renter, thread, { id: message.id })).toEqual(message);
  });

  test("the id of another user's message is refused", async () => {
    const [first, second] = await Promise.all([createThreadScenario(), createThreadScenario()]);
    const { id } = await sendMessage(first.renter, first.thread);

    await expect(sendMessage(second.renter, second.thread, { id })).rejects.toMatchObject({ code: 'INVALID_STATE' });
  });
});

describe('read-only threads', () => {
  test.each(['renter', 'professional'])('revocation stops the %s from writing', async (role) => {
    const scenario = await createThreadScenario();
    await sendMessage(scenario.renter, scenario.thread);

    await revokeProfessional(scenario.professional);

    await expect(sendMessage(scenario[role], scenario.thread)).rejects.toMatchObject({ code: 'THREAD_READ_ONLY' });
  });

  test('a new approval reopens the thread', async () => {
    const { renter, professional, thread } = await createThreadScenario();
    await sendMessage(renter, thread);
    await revokeProfessional(professional);

    await verifyProfessional(professional);

    expect(await sendMessage(professional, thread)).toMatchObject({ sequence: 2 });
  });

  test("the other party's deleted account makes a thread read-only", async () => {
    const { renter, professional, thread } = await createThreadScenario();
    await sendMessage(renter, thread);

    await context.pool.query('UPDATE "user" SET deleted_at = now() WHERE id = $1', [renter.id]);

    await expect(sendMessage(professional, thread)).rejects.toMatchObject({ code: 'THREAD_READ_ONLY' });
  });
});

describe('limits', () => {
  test.each([
    ['blank text', ' \n '],
    ['2,001 characters', 'a'.repeat(2001)],
    ['a NUL character', 'a\0b'],
  ])('refuses %s', async (_description, text) => {
    const { renter, thread } = await createThreadScenario();

    await expect(sendMessage(renter, thread, { text })).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  });

  test('the 121st message of a minute waits for the next minute', async () => {
    const { renter, thread } = await createThreadScenario();
    await Promise.all(Array.from({ length: 120 }, () => sendMessage(renter, thread)));

    await expect(sendMessage(renter, thread)).rejects.toMatchObject({ code: 'MESSAGE_LIMIT_REACHED' });
    clock.advance(MINUTE_MS);
    expect(await sendMessage(renter, thread)).toMatchObject({ sequence: 121 });
  });
});

describe('attachments', () => {
  test('the recipient keeps a copy when the sender deletes the original', async () => {
    const { renter, professional, thread } = await createThreadScenario();
    const { id } = await createDocument(renter, { category: 'id', name: 'Passport' });
    await sendMessage(renter, thread, { text: '', attachmentDocumentId: id });

    await renter.api.documents.delete({ id });

    const [message] = await pullRecords(professional, 'messages');
    expect(await pullRecords(professional, 'documents')).toContainEqual(
      expect.objectContaining({ id: message.attachmentDocumentId, name: 'Passport', category: 'other' }),
    );
  });

  test('a document that is sent twice is copied once', async () => {
    const { renter, professional, thread } = await createThreadScenario();
    await sendMessage(renter, thread);
    const { id } = await createDocument(professional);

    await sendMessage(professional, thread, { attachmentDocumentId: id });
    await sendMessage(professional, thread, { attachmentDocumentId: id });

    expect(await pullRecords(renter, 'documents')).toHaveLength(1);
  });

  test("another user's document cannot be attached", async () => {
    const { renter, professional, thread } = await createThreadScenario();
    const { id } = await createDocument(professional);

    await expect(sendMessage(renter, thread, { attachmentDocumentId: id })).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  });
});

describe('read marks', () => {
  test('a message that arrives after the one that was read stays unread', async () => {
    const { renter, professional, thread } = await createThreadScenario();
    const firstMessage = await sendMessage(renter, thread);
    await sendMessage(renter, thread);

    await markReadUpTo(professional, firstMessage);

    const readMessages = (await pullRecords(renter, 'messages')).filter(({ readAt }) => readAt);
    expect(readMessages).toMatchObject([{ id: firstMessage.id }]);
  });

  test('senders cannot mark their own messages as read', async () => {
    const { renter, professional, thread } = await createThreadScenario();

    await markReadUpTo(renter, await sendMessage(renter, thread));

    expect(await pullRecords(professional, 'conversations')).toMatchObject([{ unreadCount: 1 }]);
  });
});
