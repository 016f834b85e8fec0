import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import type { FileContent, FileStore, RewritableFileStore } from './file-store.ts';

// A stored file is: format version (1 byte), key id (8), nonce (12), ciphertext, authentication tag (16).
const FORMAT_VERSION = 1;
const KEY_ID_BYTES = 8;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const NONCE_OFFSET = 1 + KEY_ID_BYTES;
const CIPHERTEXT_OFFSET = NONCE_OFFSET + NONCE_BYTES;
const CHUNK_BYTES = 64 * 1024;

/** 256-bit keys. The first encrypts; any of them decrypts. */
export type EncryptionKeys = [Buffer, ...Buffer[]];

export interface EncryptedFileStore extends FileStore {
  /** Encrypts the file with the first key, unless it already has that key. Returns whether it was rewritten. */
  reencrypt(key: string): Promise<boolean>;
}

function createHeader(encryptionKey: Buffer): Buffer {
  const keyId = createHash('sha256').update(encryptionKey).digest().subarray(0, KEY_ID_BYTES);
  return Buffer.concat([Buffer.of(FORMAT_VERSION), keyId]);
}

// `fileKey` is authenticated, so a file that is moved to another key does not decrypt.
async function* encryptFile(
  [encryptionKey]: EncryptionKeys,
  fileKey: string,
  content: FileContent,
): AsyncIterable<Buffer> {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', encryptionKey, nonce).setAAD(Buffer.from(fileKey));
  yield Buffer.concat([createHeader(encryptionKey), nonce]);
  for await (const chunk of ArrayBuffer.isView(content) ? [content] : content) {
    yield cipher.update(chunk);
  }
  yield Buffer.concat([cipher.final(), cipher.getAuthTag()]);
}

/** Decrypts in place and in chunks, so that a large file is not copied and does not hold up other requests. */
async function decryptFile(encryptionKeys: EncryptionKeys, fileKey: string, file: Buffer): Promise<Buffer> {
  const header = file.subarray(0, NONCE_OFFSET);
  const encryptionKey = encryptionKeys.find((candidate) => createHeader(candidate).equals(header));
  if (!encryptionKey) {
    throw new Error(`No encryption key matches the header ${header.toString('hex')} of the file ${fileKey}`);
  }
  const decipher = createDecipheriv('aes-256-gcm', encryptionKey, file.subarray(NONCE_OFFSET, CIPHERTEXT_OFFSET))
    .setAAD(Buffer.from(fileKey))
    .setAuthTag(file.subarray(-TAG_BYTES));
  const content = file.subarray(CIPHERTEXT_OFFSET, -TAG_BYTES);
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    content.set(decipher.update(content.subarray(offset, offset + CHUNK_BYTES)), offset);
    await setImmediate();
  }
  decipher.final();
  return content;
}

export function createEncryptedFileStore(
  store: RewritableFileStore,
  encryptionKeys: EncryptionKeys,
): EncryptedFileStore {
  return {
    create: (key, content) => store.create(key, encryptFile(encryptionKeys, key, content)),
    async read(key) {
      const file = await store.read(key);
      return file && decryptFile(encryptionKeys, key, file);
    },
    delete: (key) => store.delete(key),
    deleteDirectory: (directory) => store.deleteDirectory(directory),
    listKeys: () => store.listKeys(),
    reencrypt: (key) =>
      store.rewrite(key, async (file) => {
        const isCurrent = createHeader(encryptionKeys[0]).equals(file.subarray(0, NONCE_OFFSET));
        return isCurrent
          ? undefined
          : buffer(encryptFile(encryptionKeys, key, await decryptFile(encryptionKeys, key, file)));
      }),
  };
}
