import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { HOUR_MS } from '@rental/domain/values';
import { createDiskFileStore } from './disk-file-store.ts';
import { createEncryptedFileStore } from './encrypted-file-store.ts';
import { createS3Client, createS3FileStore } from './s3-file-store.ts';

const otherContent = Buffer.from('Payslip');
const content = Buffer.from('Passport C01X00T47');
const [oldKey, newKey] = [randomBytes(32), randomBytes(32)];
let rootDirectory;
let diskStore;

beforeEach(async () => {
  rootDirectory = await mkdtemp(join(tmpdir(), 'rental-store-'));
  diskStore = createDiskFileStore(rootDirectory);
});

afterEach(() => rm(rootDirectory, { recursive: true }));

function createTestS3Client() {
  const credentials = {
    accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID,
    secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY,
  };
  return createS3Client({ endpoint: process.env.TEST_S3_ENDPOINT, region: 'us-east-1', credentials });
}

function defineStoreTests(createStore) {
  let store;

  beforeEach(async () => {
    store = await createStore();
    await store.create('user/file', content);
  });

  test('keeps the first content of a key', async () => {
    expect(await store.create('user/file', otherContent)).toBe(false);
    expect(await store.read('user/file')).toEqual(content);
  });

  test('accepts one of several concurrent writes to a key', async () => {
    const results = await Promise.all([1, 2, 3, 4].map(() => store.create('user/new-file', content)));

    expect(results.filter(Boolean)).toHaveLength(1);
  });

  test('stores a stream', async () => {
    await store.create('user/new-file', Readable.from([content, otherContent]));

    expect(await store.read('user/new-file')).toEqual(Buffer.concat([content, otherContent]));
  });

  test('stores nothing of a stream that fails', async () => {
    async function* readUntilFailure() {
      yield content;
      throw new Error('Aborted');
    }

    await expect(store.create('user/new-file', readUntilFailure())).rejects.toThrow('Aborted');
    expect(await store.read('user/new-file')).toBeUndefined();
  });

  test('reads a deleted key as undefined', async () => {
    await store.delete('user/file');

    expect(await store.read('user/file')).toBeUndefined();
  });

  test('deletes a missing key without an error', async () => {
    await expect(store.delete('other-user/missing')).resolves.toBeUndefined();
  });

  test('deletes exactly the keys of a directory that fills several pages', async () => {
    await Promise.all(Array.from({ length: 110 }, (_, index) => store.create(`user/file-${index}`, content)));
    await store.create('user-2/file', content);

    await store.deleteDirectory('user');

    expect(await Array.fromAsync(store.listKeys())).toEqual(['user-2/file']);
  });

  test('rewrites a file', async () => {
    await store.rewrite('user/file', async (file) => file.subarray(0, 8));

    expect(await store.read('user/file')).toEqual(Buffer.from('Passport'));
  });

  test('a rewrite does not restore a file that was deleted meanwhile', async () => {
    await store.rewrite('user/file', async (file) => {
      await store.delete('user/file');
      return file;
    });

    expect(await store.read('user/file')).toBeUndefined();
  });

  test('a rewrite does not overwrite a file that was replaced meanwhile', async () => {
    await store.rewrite('user/file', async (file) => {
      await store.delete('user/file');
      await store.create('user/file', otherContent);
      return file;
    });

    expect(await store.read('user/file')).toEqual(otherContent);
  });
}

describe('the disk store', () => {
  defineStoreTests(() => diskStore);

  test('leaves no temporary file', async () => {
    await diskStore.create('user/file', otherContent);
    await diskStore.rewrite('user/file', async () => undefined);

    expect((await readdir(rootDirectory, { recursive: true })).sort()).toEqual(['tmp', 'user', 'user/file']);
  });

  test('deletes only the temporary files that are older than a day', async () => {
    const [staleName, recentName] = [25, 23].map((hourCount) => `${Date.now() - hourCount * HOUR_MS}-file.tmp`);
    await Promise.all([staleName, recentName].map((name) => writeFile(join(rootDirectory, 'tmp', name), content)));

    await diskStore.create('user/new-file', content);

    expect(await readdir(join(rootDirectory, 'tmp'))).toEqual([recentName]);
  });
});

(process.env.TEST_S3_ENDPOINT ? describe : describe.skip)('the S3 store', () => {
  defineStoreTests(async () => {
    const [client, bucket] = [createTestS3Client(), randomUUID()];
    await client.createBucket({ Bucket: bucket });
    return createS3FileStore(client, bucket, 'private/');
  });

  test('reports a missing bucket as an outage, not as a missing file', async () => {
    const store = createS3FileStore(createTestS3Client(), 'missing-bucket', 'private/');

    await expect(store.read('user/file')).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  });
});

describe('an encrypted file', () => {
  let store;

  beforeEach(async () => {
    store = createEncryptedFileStore(diskStore, [oldKey]);
    await store.create('user/file', content);
  });

  test('stays readable after a key rotation', async () => {
    expect(await createEncryptedFileStore(diskStore, [newKey, oldKey]).read('user/file')).toEqual(content);
  });

  test('is written with the first key', async () => {
    await createEncryptedFileStore(diskStore, [newKey, oldKey]).create('user/new-file', content);

    await expect(store.read('user/new-file')).rejects.toThrow('No encryption key matches');
  });

  test('does not decrypt under another file key', async () => {
    await diskStore.create('other-user/file', await diskStore.read('user/file'));

    await expect(store.read('other-user/file')).rejects.toThrow('unable to authenticate');
  });

  test('does not decrypt with a changed byte', async () => {
    const file = await diskStore.read('user/file');
    file[25] ^= 1;
    await diskStore.delete('user/file');
    await diskStore.create('user/file', file);

    await expect(store.read('user/file')).rejects.toThrow('unable to authenticate');
  });
});
