import type { ErrorCode } from '@rental/contract';
import { sql } from 'kysely';
import { ApiError } from './api-error.ts';
import { getInstant } from './clock.ts';
import type { AppContext } from './context.ts';
import { calculateHmac } from './hashing.ts';

export interface RateLimit {
  errorCode: ErrorCode;
  maxAttemptCount: number;
  windowMs: number;
}

// `subject` can be an email address, so the table holds only its hash.
function getKey(context: AppContext, limit: RateLimit, subject: string): string {
  return calculateHmac(context.signingSecret, limit.errorCode, subject);
}

/** Counts one attempt by `subject` and throws past the limit. Call it outside a transaction. */
export async function consumeRateLimit(context: AppContext, limit: RateLimit, subject: string): Promise<void> {
  const isWindowOpen = sql`rate_limit.expires_at > ${getInstant(context.clock)}`;
  const { attemptCount, expiresAt } = await context.database
    .insertInto('rateLimit')
    .values({
      key: getKey(context, limit, subject),
      attemptCount: 1,
      expiresAt: getInstant(context.clock, limit.windowMs),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attemptCount: sql`CASE WHEN ${isWindowOpen} THEN rate_limit.attempt_count + 1 ELSE 1 END`,
        expiresAt: sql`CASE WHEN ${isWindowOpen} THEN rate_limit.expires_at ELSE excluded.expires_at END`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

  if (attemptCount > limit.maxAttemptCount) {
    const retryAfterMs = Date.parse(expiresAt) - context.clock.now().getTime();
    const message = `At most ${limit.maxAttemptCount} attempts are allowed in ${limit.windowMs} ms`;
    throw new ApiError(limit.errorCode, message, { data: { retryAfterMs } });
  }
}

/** Takes back one attempt, for a limit that counts only failures. */
export async function refundRateLimit(context: AppContext, limit: RateLimit, subject: string): Promise<void> {
  await context.database
    .updateTable('rateLimit')
    .set({ attemptCount: sql`attempt_count - 1` })
    .where('key', '=', getKey(context, limit, subject))
    .execute();
}
