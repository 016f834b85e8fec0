import { createIssue, createThreadScenario, sendMessage } from '@rental/server/testing/factories/conversations';
import { createDocument } from '@rental/server/testing/factories/documents';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { pullRecords } from '@rental/server/testing/pull-records';

async function pullIssueMessages(user, issue) {
  const messages = await pullRecords(user, 'messages');
  return messages
    .filter(({ conversationId }) => conversationId === issue.id)
    .sort((left, right) => left.sequence - right.sequence);
}

test('the description and photos of an issue start its own thread', async () => {
  const { renter, professional, listing } = await createTenancy();
  const photo = await createDocument(renter);

  const issue = await createIssue(renter, listing, { description: 'Since Monday', documentIds: [photo.id] });

  expect(await pullIssueMessages(professional, issue)).toMatchObject([
    { text: 'Since Monday' },
    { attachmentDocumentId: expect.any(String) },
  ]);
});

test('the owner is told that an issue is urgent', async () => {
  const { renter, professional, listing } = await createTenancy();

  const { id } = await createIssue(renter, listing, { title: 'Burst pipe', isUrgent: true });

  expect(await pullRecords(professional, 'notifications')).toContainEqual(
    expect.objectContaining({ type: 'urgent_issue_reported', subject: 'Burst pipe', path: `/conversations/${id}` }),
  );
});

test('a retried report adds nothing', async () => {
  const { renter, listing } = await createTenancy();
  const issue = await createIssue(renter, listing);

  expect(await createIssue(renter, listing, { id: issue.id })).toEqual(issue);
});

test('a renter without a tenancy cannot report an issue', async () => {
  const { renter, listing, thread } = await createThreadScenario();
  await sendMessage(renter, thread);

  await expect(createIssue(renter, listing)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('each change of status is one event in the thread', async () => {
  const { renter, professional, listing } = await createTenancy();
  const issue = await createIssue(renter, listing);

  await professional.api.conversations.setIssueStatus({ id: issue.id, status: 'resolved' });
  await professional.api.conversations.setIssueStatus({ id: issue.id, status: 'resolved' });
  await renter.api.conversations.setIssueStatus({ id: issue.id, status: 'open' });

  const events = (await pullIssueMessages(renter, issue)).map(({ event }) => event);
  expect(events).toEqual([null, 'issue_resolved', 'issue_reopened']);
});

test('a general thread cannot be resolved', async () => {
  const { renter, thread } = await createThreadScenario();
  const { conversationId } = await sendMessage(renter, thread);

  const request = renter.api.conversations.setIssueStatus({ id: conversationId, status: 'resolved' });

  await expect(request).rejects.toMatchObject({ code: 'NOT_FOUND' });
});
