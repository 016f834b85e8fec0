import { MINUTE_MS } from '@rental/domain/values';
import type { RateLimit } from '../../infrastructure/rate-limit.ts';

/** Counts everything by which a sender adds to a thread and notifies the other party. */
export const MESSAGE_LIMIT: RateLimit = {
  errorCode: 'MESSAGE_LIMIT_REACHED',
  maxAttemptCount: 120,
  windowMs: MINUTE_MS,
};
