import { argon2, randomBytes, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { dictionary } from '@zxcvbn-ts/language-common';
import { ApiError } from '../../infrastructure/api-error.ts';

// OWASP's minimum for Argon2id. A hash stores its own cost, so these values can rise later.
const ARGON2_COST = { memory: 19_456, passes: 2 };
const commonPasswords = new Set<string>(dictionary['passwords-common']);

function deriveKey(password: string, salt: Buffer, cost: typeof ARGON2_COST): Promise<Buffer> {
  // Keyboards encode accented letters in different ways.
  const message = password.normalize('NFKC');
  return promisify(argon2)('argon2id', { message, nonce: salt, parallelism: 1, tagLength: 32, ...cost });
}

export async function hashNewPassword(password: string): Promise<string> {
  if (commonPasswords.has(password.toLowerCase())) {
    throw new ApiError('PASSWORD_TOO_COMMON', 'password is on the list of common passwords');
  }
  const salt = randomBytes(16);
  const key = await deriveKey(password, salt, ARGON2_COST);
  return ['argon2id', ARGON2_COST.memory, ARGON2_COST.passes, salt.toString('hex'), key.toString('hex')].join('$');
}

export async function isPasswordCorrect(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash === undefined) {
    // Take as long as a real check, so that timing does not reveal whether the account exists.
    await deriveKey(password, randomBytes(16), ARGON2_COST);
    return false;
  }
  const [, memory, passes, salt = '', expectedKey = ''] = passwordHash.split('$');
  const key = await deriveKey(password, Buffer.from(salt, 'hex'), { memory: Number(memory), passes: Number(passes) });
  return timingSafeEqual(key, Buffer.from(expectedKey, 'hex'));
}
