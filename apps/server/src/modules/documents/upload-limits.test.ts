import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { MAX_FILE_BYTES } from '@rental/domain/documents';
import { createRenter } from '@rental/server/testing/factories/accounts';
import { uploadContent } from '@rental/server/testing/factories/documents';
import { getTestServer } from '@rental/server/testing/test-server';
import { createUploadBudget } from './upload-budget.ts';

/** Announces a file of the largest size, and sends none of it. */
async function startStalledUpload(owner) {
  const { url } = await owner.api.documents.createUpload({ id: randomUUID() });
  const headers = { 'content-length': MAX_FILE_BYTES, 'content-type': 'image/jpeg', expect: '100-continue' };
  const upload = request(getTestServer().url + url, { method: 'PUT', headers }).on('error', () => {});
  await once(upload, 'continue');
  return upload;
}

describe('an account that is sending four files of the largest size', () => {
  let renter;
  let uploads;

  beforeAll(async () => {
    renter = await createRenter();
    uploads = await Promise.all([1, 2, 3, 4].map(() => startStalledUpload(renter)));
  });

  afterAll(() => uploads.forEach((upload) => upload.destroy()));

  test('cannot send a fifth', async () => {
    await expect(uploadContent(renter, Buffer.alloc(1))).rejects.toThrow('SERVICE_UNAVAILABLE');
  });

  test('does not block another account', async () => {
    await expect(uploadContent(await createRenter(), Buffer.alloc(1))).resolves.toEqual(expect.any(String));
  });
});

test('a finished upload releases its bytes', async () => {
  const renter = await createRenter();
  await Promise.all([1, 2, 3, 4].map(() => uploadContent(renter, Buffer.alloc(MAX_FILE_BYTES))));

  await expect(uploadContent(renter, Buffer.alloc(1))).resolves.toEqual(expect.any(String));
});

test('a process receives at most 20 files of the largest size at once', () => {
  const budget = createUploadBudget();
  const reserveFile = () => budget.reserve({ ownerId: randomUUID(), sizeBytes: MAX_FILE_BYTES });
  Array.from({ length: 20 }, reserveFile);

  expect(reserveFile).toThrow('Too many uploads');
});

describe('an account with 50 unconfirmed uploads', () => {
  const ids = Array.from({ length: 50 }, () => randomUUID());
  let documents;

  beforeAll(async () => {
    documents = (await createRenter()).api.documents;
    await Promise.all(ids.map((id) => documents.createUpload({ id })));
  });

  test('cannot start another', async () => {
    await expect(documents.createUpload({ id: randomUUID() })).rejects.toMatchObject({ code: 'UPLOAD_LIMIT_REACHED' });
  });

  test('can retry one of them', async () => {
    expect(await documents.createUpload({ id: ids[0] })).toEqual({ url: expect.stringContaining(ids[0]) });
  });
});
