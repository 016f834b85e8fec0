import type { ApiInputs } from '@rental/contract';
import type { Verification } from '@rental/domain/verifications';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection.ts';
import { createSearchKey } from '../cities/search-key.ts';
import { findPage, type Page } from './paging.ts';

/** Lists pending verifications oldest first, and decided ones newest first. */
export function findVerificationPage(
  database: Database,
  { status, ...request }: ApiInputs['moderation']['listVerifications'],
): Promise<Page<Verification>> {
  const rows = database.selectFrom('verification').selectAll().where('status', '=', status);
  return findPage(rows, { ...request, table: 'verification', direction: status === 'pending' ? 'asc' : 'desc' });
}

export function findOtherRefusals(database: Database, { id, userId }: Verification): Promise<Verification[]> {
  return database
    .selectFrom('verification')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '!=', id)
    .where('status', 'in', ['rejected', 'revoked'])
    .orderBy('createdAt', 'desc')
    .execute();
}

export async function isLicenceDuplicated(
  database: Database,
  { userId, licenceNumber }: Verification,
): Promise<boolean> {
  const duplicate = await database
    .selectFrom('verification')
    .select('id')
    .where('licenceKey', '=', createSearchKey(licenceNumber))
    .where('userId', '!=', userId)
    .limit(1)
    .executeTakeFirst();
  return duplicate !== undefined;
}

/** Finds the pending verification that follows this one, and after the newest starts again at the oldest. */
export async function findNextPendingId(database: Database, { id, createdAt }: Verification): Promise<string | null> {
  const nextVerification = await database
    .selectFrom('verification')
    .select('id')
    .where('status', '=', 'pending')
    .where('id', '!=', id)
    .orderBy(sql`created_at < ${createdAt}`)
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  return nextVerification?.id ?? null;
}
