import { randomUUID } from 'node:crypto';
import { MAX_ACCOUNT_BYTES } from '@rental/domain/documents';
import { DAY_MS, MINUTE_MS } from '@rental/domain/values';
import { createRenter } from '@rental/server/testing/factories/accounts';
import {
  createDocument,
  createImage,
  fetchPath,
  readStoredFiles,
  uploadContent,
} from '@rental/server/testing/factories/documents';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';
import { receiveUpload } from './receive-upload.ts';

const FILE_LIMIT_BYTES = 15 * 1024 * 1024;
const fields = { category: 'id', name: 'Passport' };
let renter;

beforeEach(async () => {
  renter = await createRenter();
});

async function createUploadUrl(id = randomUUID()) {
  return (await renter.api.documents.createUpload({ id })).url;
}

async function sendImage(url) {
  return (await fetchPath(url, { method: 'PUT', body: await createImage() })).status;
}

describe.each([
  ['with Content-Length', (content) => content],
  ['without Content-Length', (content) => new Blob([content]).stream()],
])('a file %s', (_description, createBody) => {
  async function sendPaddedImage(id, sizeBytes) {
    const body = createBody(Buffer.concat([await createImage()], sizeBytes));
    return fetchPath(await createUploadUrl(id), { method: 'PUT', body, duplex: 'half' });
  }

  test('may have exactly 15 MB', async () => {
    const id = randomUUID();

    await sendPaddedImage(id, FILE_LIMIT_BYTES);

    expect(await renter.api.documents.confirm({ id, ...fields })).toMatchObject({ sizeBytes: FILE_LIMIT_BYTES });
  });

  test('may not have one byte more', async () => {
    const response = await sendPaddedImage(randomUUID(), FILE_LIMIT_BYTES + 1);

    expect(await response.json()).toMatchObject({ code: 'FILE_NOT_ALLOWED' });
  });
});

describe('a signed URL', () => {
  test.each([
    ['path', (url) => url.replace(/[\da-f-]{36}\?/, `${randomUUID()}?`)],
    ['expiry', (url) => url.replace('expires=', 'expires=9')],
    ['signature', (url) => url.replace(/signature=.*/, `signature=${'0'.repeat(64)}`)],
    ['query', (url) => url.replace(/\?.*/, '')],
  ])('fails with an altered %s', async (_part, alterUrl) => {
    expect(await sendImage(alterUrl(await createUploadUrl()))).toBe(403);
  });

  test('for an upload expires after 10 minutes', async () => {
    const url = await createUploadUrl();

    getTestServer().clock.advance(10 * MINUTE_MS);

    expect(await sendImage(url)).toBe(410);
  });

  test('for a download expires after 10 minutes', async () => {
    const { id } = await createDocument(renter);
    const { originalUrl } = await renter.api.documents.getFileUrls({ id });

    getTestServer().clock.advance(10 * MINUTE_MS);

    expect((await fetchPath(originalUrl)).status).toBe(410);
  });

  test('fails as a second PUT', async () => {
    const url = await createUploadUrl();

    expect([await sendImage(url), await sendImage(url)]).toEqual([204, 409]);
  });

  test('cannot restore the file of a cancelled upload', async () => {
    const id = randomUUID();
    const url = await createUploadUrl(id);
    await sendImage(url);
    await renter.api.documents.cancelUpload({ id });

    await sendImage(url);

    expect(await readStoredFiles(renter)).toEqual([]);
  });
});

test('a refused upload leaves nothing behind', async () => {
  const content = Buffer.from('plain text');

  await expect(createDocument(renter, { content })).rejects.toMatchObject({ code: 'FILE_NOT_ALLOWED' });

  expect(await pullRecords(renter, 'documents')).toEqual([]);
  expect(await readStoredFiles(renter)).toEqual([]);
});

test('an upload that is cancelled while its body arrives leaves no file', async () => {
  const upload = { id: randomUUID(), ownerId: renter.id };
  await createUploadUrl(upload.id);
  async function* cancelAfterFirstChunk() {
    yield Buffer.from('first chunk');
    await renter.api.documents.cancelUpload({ id: upload.id });
  }

  await expect(receiveUpload(getTestServer().context, upload, cancelAfterFirstChunk())).rejects.toThrow('cancelled');
  expect(await getTestServer().context.privateFiles.read(`${renter.id}/${upload.id}`)).toBeUndefined();
});

test('cancelling a confirmed upload keeps its file', async () => {
  const { id } = await createDocument(renter);

  await renter.api.documents.cancelUpload({ id });

  expect(await readStoredFiles(renter)).toHaveLength(1);
});

test('the clean-up job deletes only unconfirmed uploads', async () => {
  await createDocument(renter);
  await uploadContent(renter, await createImage());
  getTestServer().clock.advance(DAY_MS + MINUTE_MS);

  await getTestServer().runScheduledJob('delete-unconfirmed-uploads');

  expect(await readStoredFiles(renter)).toHaveLength(1);
});

test('a repeated confirmation returns the first document', async () => {
  const document = await createDocument(renter);

  expect(await renter.api.documents.confirm({ id: document.id, ...fields })).toEqual(document);
});

test('an account cannot exceed its quota', async () => {
  const { id } = await createDocument(renter);
  const { database } = getTestServer().context;
  await database
    .updateTable('document')
    .set({ sizeBytes: MAX_ACCOUNT_BYTES - 1 })
    .where('id', '=', id)
    .execute();

  await expect(createDocument(renter)).rejects.toMatchObject({ code: 'STORAGE_FULL' });
});
