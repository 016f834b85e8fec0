import { randomUUID } from 'node:crypto';
import { createRenter, signIn } from '@rental/server/testing/factories/accounts';
import {
  createIssue,
  createThreadScenario,
  markReadUpTo,
  sendMessage,
} from '@rental/server/testing/factories/conversations';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer, setCurrentTime } from '@rental/server/testing/test-server';

const { mailer, pushSender, runQueuedJobs, runScheduledJob } = getTestServer();
let renter, professional, thread;

beforeEach(async () => {
  ({ renter, professional, thread } = await createThreadScenario());
  await runQueuedJobs();
});

async function registerToken(user, token = `ExponentPushToken[${randomUUID()}]`) {
  await user.api.notifications.setPushToken({ token });
  return token;
}

async function deliverMessage() {
  const message = await sendMessage(renter, thread, { text: 'My salary is 4,200' });
  await runQueuedJobs();
  return message;
}

function getThreadMails() {
  return mailer.getMailsTo(professional.email).filter(({ text }) => text.includes('/conversations/'));
}

async function pullMessageNotifications() {
  return (await pullRecords(professional, 'notifications')).filter(({ type }) => type === 'message');
}

describe('the list', () => {
  test('the messages of a thread share one notification', async () => {
    await deliverMessage();
    await deliverMessage();

    expect(await pullMessageNotifications()).toMatchObject([{ subject: 'Bright flat by the canal', readAt: null }]);
  });

  test('reading a thread marks its notification as read', async () => {
    await markReadUpTo(professional, await deliverMessage());

    expect(await pullMessageNotifications()).toMatchObject([{ readAt: expect.any(String) }]);
  });

  test('a notification is deleted after 90 days', async () => {
    await deliverMessage();
    await setCurrentTime('2027-04-09T12:00:00.000Z');

    await runScheduledJob('delete-old-notifications');

    expect(await pullMessageNotifications()).toEqual([]);
  });
});

describe('push', () => {
  test('a push holds only a generic title and a deep link', async () => {
    const token = await registerToken(professional);

    const { conversationId } = await deliverMessage();

    expect(pushSender.getMessagesTo(token)).toEqual([
      {
        token,
        notificationId: expect.any(String),
        title: 'You have a new message',
        path: `/conversations/${conversationId}`,
      },
    ]);
  });

  test('sign-out stops the pushes to that phone only', async () => {
    const firstToken = await registerToken(professional);
    const secondToken = await registerToken(await signIn(professional.email));
    await professional.api.accounts.signOut();

    await deliverMessage();

    expect([firstToken, secondToken].map((token) => pushSender.getMessagesTo(token).length)).toEqual([0, 1]);
  });

  test('a token moves to the account that registered it last', async () => {
    const token = await registerToken(professional);
    await registerToken(await createRenter(), token);

    await deliverMessage();

    expect(pushSender.getMessagesTo(token)).toEqual([]);
  });

  test.each([
    { source: 'ticketFailures', status: 'unregistered', expectedCount: 1 },
    { source: 'receiptFailures', status: 'unregistered', expectedCount: 1 },
    { source: 'ticketFailures', status: 'failed', expectedCount: 2 },
    { source: 'receiptFailures', status: 'failed', expectedCount: 2 },
  ])(
    'a token that is $status in $source gets $expectedCount of 2 pushes',
    async ({ source, status, expectedCount }) => {
      const token = await registerToken(professional);
      pushSender[source][token] = { status };

      await deliverMessage();
      await deliverMessage();

      expect(pushSender.getMessagesTo(token)).toHaveLength(expectedCount);
    },
  );
});

describe('email', () => {
  test('a suspended user gets no email', async () => {
    await sendMessage(renter, thread);
    await getTestServer().context.pool.query('UPDATE "user" SET suspended_at = now() WHERE id = $1', [professional.id]);

    await runQueuedJobs();

    expect(getThreadMails()).toEqual([]);
  });

  test('a user with push gets no email', async () => {
    await registerToken(professional);

    await deliverMessage();

    expect(getThreadMails()).toEqual([]);
  });

  test.each(['ticketFailures', 'receiptFailures'])('a push that is among the %s becomes an email', async (source) => {
    pushSender[source][await registerToken(professional)] = { status: 'failed' };

    await deliverMessage();

    expect(getThreadMails()).toHaveLength(1);
  });

  test('an unread thread causes one email, even if the notification list was cleared', async () => {
    await deliverMessage();
    await professional.api.notifications.markAllRead();
    await deliverMessage();

    expect(getThreadMails()).toHaveLength(1);
  });

  test("an issue's report and its messages share one email", async () => {
    const { listing } = await createTenancy({ renter, professional });
    const issue = await createIssue(renter, listing);
    await sendMessage(renter, { listingId: listing.id, renterId: renter.id, issueId: issue.id });

    await runQueuedJobs();

    expect(getThreadMails()).toHaveLength(1);
  });

  test('a thread that was read causes another email', async () => {
    await markReadUpTo(professional, await deliverMessage());

    await deliverMessage();

    expect(getThreadMails()).toHaveLength(2);
  });

  test('a message that is read at once causes no email', async () => {
    await markReadUpTo(professional, await sendMessage(renter, thread));

    await runQueuedJobs();

    expect(getThreadMails()).toEqual([]);
  });

  test('an email that failed is sent when its job runs again', async () => {
    await sendMessage(renter, thread);
    jest.spyOn(mailer, 'send').mockRejectedValueOnce(new Error('SMTP is down'));
    await expect(runQueuedJobs()).rejects.toThrow('SMTP is down');

    await runQueuedJobs();

    expect(getThreadMails()).toHaveLength(1);
  });
});

describe('categories', () => {
  test('a category that is off shows only in the list', async () => {
    const token = await registerToken(professional);
    await professional.api.notifications.setCategory({ category: 'messages', isEnabled: false });

    await deliverMessage();

    expect([...pushSender.getMessagesTo(token), ...getThreadMails()]).toEqual([]);
    expect(await pullMessageNotifications()).toHaveLength(1);
  });

  test('turning a category on leaves the others off', async () => {
    const { setCategory } = professional.api.notifications;
    await Promise.all(['messages', 'leases'].map((category) => setCategory({ category, isEnabled: false })));

    await setCategory({ category: 'messages', isEnabled: true });

    expect(await pullRecords(professional, 'notificationSettings')).toMatchObject([{ disabledCategories: ['leases'] }]);
  });
});
