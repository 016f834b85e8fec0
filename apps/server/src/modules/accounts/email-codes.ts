import { randomInt } from 'node:crypto';
import type { EmailCodePurpose } from '@rental/domain/accounts';
import { MINUTE_MS } from '@rental/domain/values';
import { sql } from 'kysely';
import { ApiError } from '../../infrastructure/api-error.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { calculateHmac } from '../../infrastructure/hashing.ts';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

interface AddressedCode {
  email: string;
  purpose: EmailCodePurpose;
  code: string;
}

// A plain hash of 6 digits could be reversed by trying them all, so the hash is keyed.
function hashCode(context: AppContext, { email, purpose, code }: AddressedCode): string {
  return calculateHmac(context.signingSecret, purpose, `${email}:${code}`);
}

export function generateCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** Makes a code valid. It replaces any earlier code for the same address and purpose. */
export async function storeEmailCode(context: AppContext, { email, purpose, code }: AddressedCode): Promise<void> {
  const columns = {
    codeHash: hashCode(context, { email, purpose, code }),
    failedAttemptCount: 0,
    expiresAt: getInstant(context.clock, CODE_LIFETIME_MS),
  };
  await context.database
    .insertInto('emailCode')
    .values({ email, purpose, ...columns })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(columns))
    .execute();
}

/** Runs `action` in a transaction that uses up the code. If `action` throws, the code stays valid. */
export async function redeemEmailCode<Result>(
  context: AppContext,
  emailCode: AddressedCode,
  action: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const { email, purpose } = emailCode;
  const codeHash = hashCode(context, emailCode);
  const invalidCodeError = new ApiError('CODE_INVALID', 'code is wrong, has expired or has been used');

  // A failed attempt is counted outside the transaction, whose rollback would erase the count.
  const storedCode = await context.database
    .updateTable('emailCode')
    .set({ failedAttemptCount: sql`failed_attempt_count + (code_hash <> ${codeHash})::integer` })
    .where(({ and }) => and({ email, purpose }))
    .where('expiresAt', '>', getInstant(context.clock))
    .where('failedAttemptCount', '<', MAX_ATTEMPT_COUNT)
    .returning('codeHash')
    .executeTakeFirst();
  if (storedCode?.codeHash !== codeHash) {
    throw invalidCodeError;
  }

  return context.database.transaction().execute(async (transaction) => {
    const deletedCode = await transaction
      .deleteFrom('emailCode')
      .where(({ and }) => and({ email, purpose, codeHash }))
      .returning('email')
      .executeTakeFirst();
    if (!deletedCode) {
      throw invalidCodeError;
    }
    return action(transaction);
  });
}
