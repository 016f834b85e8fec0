import { randomBytes, randomUUID } from 'node:crypto';
import type { Role, SessionTokens, SignInMethod } from '@rental/domain/accounts';
import { DAY_MS, MINUTE_MS } from '@rental/domain/values';
import { ApiError, requireFound } from '../../infrastructure/api-error.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { AppContext, Authentication } from '../../infrastructure/context.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { calculateSha256 } from '../../infrastructure/hashing.ts';
import { assertNotSuspended } from './suspension.ts';

export const ACCESS_TOKEN_LIFETIME_MS = 30 * MINUTE_MS;
const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

type TokenColumns = Pick<
  Schema['session'],
  'accessTokenHash' | 'accessExpiresAt' | 'refreshTokenHash' | 'refreshExpiresAt' | 'refreshedAt'
>;

interface SessionRow {
  id: string;
  signInMethod: SignInMethod;
  userId: string;
  role: Role;
  hasPreviousToken: boolean;
}

function generateTokens(): SessionTokens {
  return { accessToken: randomBytes(32).toString('base64url'), refreshToken: randomBytes(32).toString('base64url') };
}

function getTokenColumns(clock: Clock, tokens: SessionTokens): TokenColumns {
  return {
    accessTokenHash: calculateSha256(tokens.accessToken),
    accessExpiresAt: getInstant(clock, ACCESS_TOKEN_LIFETIME_MS),
    refreshTokenHash: calculateSha256(tokens.refreshToken),
    refreshExpiresAt: getInstant(clock, REFRESH_TOKEN_LIFETIME_MS),
    refreshedAt: getInstant(clock),
  };
}

export async function createSession(
  transaction: Transaction,
  clock: Clock,
  fields: { userId: string; signInMethod: SignInMethod; deviceName: string },
): Promise<SessionTokens> {
  await assertNotSuspended(transaction, fields.userId);
  const tokens = generateTokens();
  await transaction
    .insertInto('session')
    .values({ id: randomUUID(), ...fields, ...getTokenColumns(clock, tokens), createdAt: getInstant(clock) })
    .execute();
  return tokens;
}

/** Rotates the tokens. `refreshToken` stays valid until a successor is used, so a lost response is harmless. */
export async function refreshSession({ database, clock }: AppContext, refreshToken: string): Promise<SessionTokens> {
  const tokens = generateTokens();
  const tokenHash = calculateSha256(refreshToken);
  const session = await database
    .updateTable('session')
    .set({ ...getTokenColumns(clock, tokens), previousRefreshTokenHash: tokenHash })
    .where(({ or }) => or({ refreshTokenHash: tokenHash, previousRefreshTokenHash: tokenHash }))
    .where('refreshExpiresAt', '>', getInstant(clock))
    .returning('id')
    .executeTakeFirst();
  if (!session) {
    throw new ApiError('REFRESH_TOKEN_INVALID', 'refreshToken is unknown or has expired');
  }
  return tokens;
}

export async function authenticateToken(
  { pool, database, clock }: AppContext,
  accessToken: string,
): Promise<Authentication> {
  const tokenHash = calculateSha256(accessToken);
  // Every request runs this. Kysely cannot name a statement, and with a name PostgreSQL plans it only once.
  const {
    rows: [session],
  } = await pool.query<SessionRow>({
    name: 'authenticate-token',
    text: `SELECT session.id, sign_in_method AS "signInMethod", user_id AS "userId", role,
             previous_refresh_token_hash IS NOT NULL AS "hasPreviousToken"
           FROM session JOIN "user" ON "user".id = user_id
           WHERE access_token_hash = $1 AND access_expires_at > $2`,
    values: [tokenHash, getInstant(clock)],
  });
  if (!session) {
    throw new ApiError('UNAUTHORIZED', 'The access token is unknown or has expired');
  }

  if (session.hasPreviousToken) {
    await database
      .updateTable('session')
      .set({ previousRefreshTokenHash: null })
      .where('accessTokenHash', '=', tokenHash)
      .execute();
  }
  return {
    user: { id: session.userId, role: session.role },
    session: { id: session.id, signInMethod: session.signInMethod },
  };
}

export async function deleteSession(database: Database, sessionId: string, userId: string): Promise<void> {
  const query = database.deleteFrom('session').where('id', '=', sessionId).where('userId', '=', userId);
  requireFound(await query.returning('id').executeTakeFirst(), 'Session', sessionId);
}

export async function deleteOtherSessions(database: Database, userId: string, sessionId: string): Promise<void> {
  await database.deleteFrom('session').where('userId', '=', userId).where('id', '<>', sessionId).execute();
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('session').where('userId', '=', userId).execute();
}
