import { randomUUID } from 'node:crypto';
import { createRenter } from '@rental/server/testing/factories/accounts';
import { createDocument, downloadFile, readStoredFiles } from '@rental/server/testing/factories/documents';
import { getTestServer } from '@rental/server/testing/test-server';
import { copyDocument } from './copy-document.ts';
import { sumQuotaBytes } from './queries.ts';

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

async function createCopy(recipient) {
  const copy = await context.database
    .transaction()
    .execute((transaction) =>
      copyDocument(context, transaction, document, { id: randomUUID(), ownerId: recipient.id }),
    );
  return copy.document;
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
  const recipient = await createRenter();
  const expectedFiles = await downloadAllFiles(owner, document);
  const copy = await createCopy(recipient);

  await owner.api.documents.delete({ id: document.id });
  await runQueuedJobs();

  expect(await downloadAllFiles(recipient, copy)).toEqual(expectedFiles);
});

test("a copy is outside its recipient's quota", async () => {
  const recipient = await createRenter();

  await createCopy(recipient);

  expect(await sumQuotaBytes(context.database, recipient.id)).toBe(0);
});
