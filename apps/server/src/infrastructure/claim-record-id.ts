import { ApiError } from './api-error.ts';
import type { UserContext } from './context.ts';
import type { Database } from './database/connection.ts';
import { calculateHmac } from './hashing.ts';

/**
 * Binds the client-generated `input.id` to the rest of `input`, and throws ALREADY_SAVED if an earlier request saved
 * other values under that id. Call it first in the transaction that creates the record, so that a rollback frees the id.
 */
export async function claimRecordId(
  database: Database,
  { user, signingSecret }: UserContext,
  input: { id: string },
): Promise<void> {
  const key = { userId: user.id, recordId: input.id };
  const inputHash = calculateHmac(signingSecret, 'record-input', JSON.stringify(input));
  await database
    .insertInto('recordIdClaim')
    .values({ ...key, inputHash })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const claim = await database
    .selectFrom('recordIdClaim')
    .select('inputHash')
    .where(({ and }) => and(key))
    .executeTakeFirstOrThrow();
  if (claim.inputHash !== inputHash) {
    throw new ApiError('ALREADY_SAVED', `Record ${input.id} was already saved with other values`);
  }
}
