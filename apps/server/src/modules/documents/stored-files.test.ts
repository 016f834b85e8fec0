import { MAX_ACCOUNT_BYTES } from '@rental/domain/documents';
import { createRenter } from '@rental/server/testing/factories/accounts';
import { createThreadScenario, sendMessage } from '@rental/server/testing/factories/conversations';
import { createDocument, downloadFile, readStoredFiles } from '@rental/server/testing/factories/documents';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';

const { context, runQueuedJobs } = getTestServer();
let owner;
let document;

beforeEach(async () => {
  owner = await createRenter();
  document = await createDocument(owner);
});

async function downloadAllFiles(user, { id }) {
  const { originalUrl, thumbnailUrl } = await user.api.documents.getFileUrls({ id });
  const { pageUrls } = await user.api.documents.getPages({ id });
  return Promise.all([originalUrl, thumbnailUrl, ...pageUrls].map(downloadFile));
}

async function sendCopy() {
  const { professional: recipient, thread } = await createThreadScenario({ renter: owner });
  await sendMessage(owner, thread, { attachmentDocumentId: document.id });
  const copy = (await pullRecords(recipient, 'documents')).find(({ name }) => name === document.name);
  return { recipient, copy };
}

test('the store holds no plaintext of a document or its previews', async () => {
  const plaintexts = await downloadAllFiles(owner, document);

  const storedFiles = await readStoredFiles(owner);

  expect(storedFiles).toHaveLength(3);
  expect(plaintexts.filter((plaintext) => Buffer.concat(storedFiles).includes(plaintext.subarray(0, 16)))).toEqual([]);
});

test('deleting a document deletes its previews too', async () => {
  await downloadAllFiles(owner, document);

  await owner.api.documents.delete({ id: document.id });
  await runQueuedJobs();

  expect(await readStoredFiles(owner)).toEqual([]);
});

test('a copy outlives its source', async () => {
  const expectedFiles = await downloadAllFiles(owner, document);
  const { recipient, copy } = await sendCopy();

  await owner.api.documents.delete({ id: document.id });
  await runQueuedJobs();

  expect(await downloadAllFiles(recipient, copy)).toEqual(expectedFiles);
});

test("a copy is outside its recipient's quota", async () => {
  const { recipient, copy } = await sendCopy();
  await context.database
    .updateTable('document')
    .set({ sizeBytes: MAX_ACCOUNT_BYTES - 1 })
    .where('id', '=', copy.id)
    .execute();

  await expect(createDocument(recipient)).resolves.toMatchObject({ ownerId: recipient.id });
});
