import type { AppContext } from './context.ts';
import { calculateHmac } from './hashing.ts';

/**
 * Returns the same id for the same `keyParts`, so that a retry reuses the key of a file that a rolled-back attempt left.
 * The secret keeps a client from taking the id first with an upload of its own.
 */
export function deriveId({ signingSecret }: AppContext, ...keyParts: (string | number)[]): string {
  const digest = calculateHmac(signingSecret, 'derived-id', keyParts.join('/'));
  return digest.slice(0, 32).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
