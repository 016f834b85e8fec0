import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDiskFileStore } from './disk-file-store.ts';
import { createEncryptedFileStore } from './encrypted-file-store.ts';

const content = Buffer.from('Passport C01X00T47');
const [oldKey, newKey] = [randomBytes(32), randomBytes(32)];
let rootDirectory;
let diskStore;

beforeEach(async () => {
  rootDirectory = await mkdtemp(join(tmpdir(), 'rental-store-'));
  diskStore = createDiskFileStore(rootDirectory);
});

afterEach(() => rm(rootDirectory, { recursive: true }));

describe.each([
  ['disk', () => diskStore],
  ['encrypted', () => createEncryptedFileStore(diskStore, [oldKey])],
])('the %s store', (_storeName, getStore) => {
  test('keeps the first content of a key', async () => {
    await getStore().create('user/file', content);

    expect(await getStore().create('user/file', Buffer.from('other'))).toBe(false);
    expect(await getStore().read('user/file')).toEqual(content);
  });

  test('concurrent writes to a key leave one file', async () => {
    const results = await Promise.all([1, 2, 3, 4].map(() => getStore().create('user/file', content)));

    expect(results.filter(Boolean)).toHaveLength(1);
    expect(await readdir(join(rootDirectory, 'user'))).toEqual(['file']);
  });

  test('reads a deleted key as undefined', async () => {
    await getStore().create('user/file', content);

    await getStore().delete('user/file');

    expect(await getStore().read('user/file')).toBeUndefined();
  });

  test('deletes a missing key without an error', async () => {
    await expect(getStore().delete('user/missing')).resolves.toBeUndefined();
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
