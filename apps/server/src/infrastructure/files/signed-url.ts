import { timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '@rental/domain/values';
import { ApiError } from '../api-error.ts';
import type { AppContext } from '../context.ts';
import { calculateHmac } from '../hashing.ts';

const URL_LIFETIME_MS = 10 * MINUTE_MS;
const SIGNED_URL_PATTERN = /^(?<signedPart>[^?]+\?expires=(?<expires>\d+))&signature=(?<signature>[\da-f]{64})$/;

type Method = 'GET' | 'PUT';

/** Returns a relative URL, so that it works on a developer's network as well as behind a proxy. */
export function createSignedUrl(context: AppContext, method: Method, path: string): string {
  const signedPart = `${path}?expires=${context.clock.now().getTime() + URL_LIFETIME_MS}`;
  return `${signedPart}&signature=${calculateHmac(context.signingSecret, method, signedPart)}`;
}

export function assertSignedUrl(context: AppContext, method: Method, url: string): void {
  const { signedPart = '', expires, signature } = SIGNED_URL_PATTERN.exec(url)?.groups ?? {};
  const expectedSignature = calculateHmac(context.signingSecret, method, signedPart);
  if (!signature || !timingSafeEqual(Buffer.from(signature), Buffer.from(expectedSignature))) {
    throw new ApiError('FORBIDDEN', 'The URL signature is invalid');
  }
  if (Number(expires) <= context.clock.now().getTime()) {
    throw new ApiError('URL_EXPIRED', `The URL expired at ${expires}`);
  }
}
