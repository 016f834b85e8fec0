import type { ApiInputs } from '@rental/contract';
import { MINUTE_MS } from '@rental/domain/values';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../infrastructure/rate-limit.ts';
import { generateCode, storeEmailCode } from './email-codes.ts';
import { accountTexts } from './texts.ts';

const codeLimit: RateLimit = { errorCode: 'CODE_LIMIT_REACHED', maxAttemptCount: 5, windowMs: 15 * MINUTE_MS };

/** Behaves the same whether or not `email` has an account. */
export async function requestCode(context: AppContext, input: ApiInputs['accounts']['requestCode']): Promise<void> {
  const { email, purpose, language } = input;
  await consumeRateLimit(context, codeLimit, email);
  const code = generateCode();
  const texts = accountTexts[language];
  const text = [texts.codeInstructions[purpose], code, texts.codeWarning].join('\n\n');

  try {
    // This mail is not a job, because a job's payload would store the code in plain text.
    await context.mailer.send({ to: email, subject: texts.getCodeSubject(code), text });
  } catch (error) {
    await refundRateLimit(context, codeLimit, email);
    throw new ApiError('SERVICE_UNAVAILABLE', 'The mail server did not accept the message', { cause: error });
  }
  // Stored last: a request that was refunded must not yield a code to guess at.
  await storeEmailCode(context, { email, purpose, code });
}
