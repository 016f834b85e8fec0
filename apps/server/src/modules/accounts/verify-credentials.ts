import type { User } from '@rental/domain/accounts';
import { MINUTE_MS } from '@rental/domain/values';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../infrastructure/rate-limit.ts';
import { isPasswordCorrect } from './passwords.ts';
import { findPasswordHash, findUserByEmail } from './queries.ts';

const passwordLimit: RateLimit = { errorCode: 'PASSWORD_LIMIT_REACHED', maxAttemptCount: 10, windowMs: 15 * MINUTE_MS };

export async function verifyCredentials(
  context: AppContext,
  email: string,
  password: string,
): Promise<{ user: User; passwordHash: string }> {
  // The attempt is counted before it is checked, so that parallel guesses cannot pass the limit.
  await consumeRateLimit(context, passwordLimit, email);
  const user = await findUserByEmail(context.database, email);
  const passwordHash = user && (await findPasswordHash(context.database, user.id));
  const isCorrect = await isPasswordCorrect(password, passwordHash);
  if (!user || !passwordHash || !isCorrect) {
    throw new ApiError('CREDENTIALS_INVALID', 'email or password is wrong');
  }
  await refundRateLimit(context, passwordLimit, email);
  return { user, passwordHash };
}
