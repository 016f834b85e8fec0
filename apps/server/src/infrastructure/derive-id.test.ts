import { randomUUID } from 'node:crypto';
import { createIssue, createThreadScenario, sendMessage } from '@rental/server/testing/factories/conversations';
import { createDocument, createImage, uploadContent } from '@rental/server/testing/factories/documents';
import { createReportScenario } from '@rental/server/testing/factories/inspections';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { getTestServer } from '@rental/server/testing/test-server';

const { context } = getTestServer();
// Each test causes an internal error on purpose.
context.logger.level = 'silent';

/** Runs `action` while the last statement of every use case fails, so that its transaction rolls back. */
async function runRolledBack(action) {
  await context.pool.query('ALTER TABLE sync_change ADD CONSTRAINT always_fails CHECK (false) NOT VALID');
  await Promise.allSettled([action()]);
  await context.pool.query('ALTER TABLE sync_change DROP CONSTRAINT always_fails');
}

async function listFileKeys() {
  return (await Array.fromAsync(context.privateFiles.listKeys())).sort();
}

async function prepareLeasePdf() {
  await createTenancy();
  return async () => {
    await context.pool.query(
      'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())',
    );
    await getTestServer().runQueuedJobs();
  };
}

async function prepareAttachment() {
  const { renter, thread } = await createThreadScenario();
  const message = { id: randomUUID(), attachmentDocumentId: (await createDocument(renter)).id };
  return () => sendMessage(renter, thread, message);
}

async function prepareIssuePhoto() {
  const { renter, listing } = await createTenancy();
  const issue = { id: randomUUID(), documentIds: renter.documentIds };
  return () => createIssue(renter, listing, issue);
}

async function prepareReceipt() {
  const { renter, payments } = await createTenancy();
  return () => renter.api.tenancies.attachReceipt({ paymentId: payments[0].id, documentId: renter.documentIds[0] });
}

async function prepareReportPhoto() {
  const { renter, room } = await createReportScenario();
  const uploadId = await uploadContent(renter, await createImage());
  return () => renter.api.inspections.addPhoto({ ...room, uploadId });
}

test.each([
  ['a lease PDF', prepareLeasePdf, 2],
  ["a first message's attachment", prepareAttachment, 1],
  ["an issue's photos", prepareIssuePhoto, 2],
  ['a receipt', prepareReceipt, 1],
  ['a report photo', prepareReportPhoto, 2],
])('storing %s again after a rollback reuses its keys', async (_description, prepareAction, fileCount) => {
  const action = await prepareAction();
  const initialKeys = await listFileKeys();
  await runRolledBack(action);
  const expectedKeys = await listFileKeys();
  expect(expectedKeys).toHaveLength(initialKeys.length + fileCount);

  await action();

  expect(await listFileKeys()).toEqual(expectedKeys);
});
