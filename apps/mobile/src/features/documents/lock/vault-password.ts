import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { ORPCError } from '@orpc/client';
import { getErrorCode } from '@rental/contract';
import { NetworkError } from '../../../data/connection';
import type { Runtime } from '../../../data/runtime';
import type { DeviceServices } from '../../../device/device-services';
import type { SecureStorage } from '../../../device/secure-storage';

const STORAGE_KEY = 'vault-password';
const MAX_FAILURE_COUNT = 5;
// Hermes interprets the hash function, which rules out a server's work factor. Secure storage is the main protection.
const ITERATION_COUNT = 10_000;

interface StoredHash {
  userId: string;
  salt: string;
  hash: string;
  failureCount: number;
}

async function calculateHash(password: string, salt: string): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, password.normalize('NFKC'), salt, { c: ITERATION_COUNT }));
}

async function readPasswordHash(storage: SecureStorage, userId: string): Promise<StoredHash | undefined> {
  const storedHash: StoredHash | null = JSON.parse((await storage.get(STORAGE_KEY)) ?? 'null');
  return storedHash?.userId === userId ? storedHash : undefined;
}

function writePasswordHash(storage: SecureStorage, storedHash: StoredHash): Promise<void> {
  return storage.set(STORAGE_KEY, JSON.stringify(storedHash));
}

export async function storePasswordHash(services: DeviceServices, userId: string, password: string): Promise<void> {
  const salt = services.createId();
  const hash = await calculateHash(password, salt);
  await writePasswordHash(services.secureStorage, { userId, salt, hash, failureCount: 0 });
}

export function erasePasswordHash(storage: SecureStorage): Promise<void> {
  return storage.delete(STORAGE_KEY);
}

function recordFailure(storage: SecureStorage, storedHash: StoredHash): Promise<void> {
  const failureCount = storedHash.failureCount + 1;
  return failureCount < MAX_FAILURE_COUNT
    ? writePasswordHash(storage, { ...storedHash, failureCount })
    : erasePasswordHash(storage);
}

/** Asks the server, which knows of a changed password, and offline compares with the last password that it accepted. */
export async function verifyVaultPassword(
  { api, services }: Pick<Runtime, 'api' | 'services'>,
  userId: string,
  password: string,
): Promise<void> {
  const storage = services.secureStorage;
  const storedHash = await readPasswordHash(storage, userId);
  try {
    await api.documents.verifyVaultPassword({ password });
    await storePasswordHash(services, userId, password);
  } catch (error) {
    if (storedHash && error instanceof NetworkError) {
      return verifyOffline(storage, storedHash, password);
    }
    if (storedHash && getErrorCode(error) === 'CREDENTIALS_INVALID') {
      await recordFailure(storage, storedHash);
    }
    throw error;
  }
}

async function verifyOffline(storage: SecureStorage, storedHash: StoredHash, password: string): Promise<void> {
  if ((await calculateHash(password, storedHash.salt)) !== storedHash.hash) {
    await recordFailure(storage, storedHash);
    throw new ORPCError('CREDENTIALS_INVALID');
  }
  await writePasswordHash(storage, { ...storedHash, failureCount: 0 });
}
