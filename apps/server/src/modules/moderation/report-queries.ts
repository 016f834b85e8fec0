import type { ApiInputs } from '@rental/contract';
import type { Report } from '@rental/domain/moderation';
import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { findPage, type Page } from './paging.ts';

type ReportDecision = Pick<Schema['report'], 'status' | 'reviewedBy' | 'reviewedAt'>;

function selectReports(database: Database): SelectQueryBuilder<Schema, 'report', Report> {
  return database
    .selectFrom('report')
    .selectAll()
    .select([
      sql<string>`(SELECT display_name FROM "user" WHERE id = reporter_id)`.as('reporterName'),
      sql<string>`(SELECT display_name FROM "user" WHERE id = professional_id)`.as('professionalName'),
      sql<string | null>`(
        SELECT id FROM verification WHERE user_id = professional_id AND verification.status = 'approved'
      )`.as('verificationId'),
    ]);
}

export async function getReport(database: Database, reportId: string): Promise<Report> {
  return requireFound(await selectReports(database).where('id', '=', reportId).executeTakeFirst(), 'Report', reportId);
}

export function findOpenReportPage(
  database: Database,
  request: ApiInputs['moderation']['listOpenReports'],
): Promise<Page<Report>> {
  const rows = selectReports(database).where('status', '=', 'open');
  return findPage(rows, { ...request, table: 'report', direction: 'asc' });
}

export async function hasReport(database: Database, reportId: string, reporterId: string): Promise<boolean> {
  const query = database
    .selectFrom('report')
    .select('id')
    .where('id', '=', reportId)
    .where('reporterId', '=', reporterId);
  return (await query.executeTakeFirst()) !== undefined;
}

/** Does nothing if the id exists, or if the reporter has an open report about the same subject. */
export async function insertReport(database: Database, report: Insertable<Schema['report']>): Promise<void> {
  await database
    .insertInto('report')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function closeOpenReports(
  database: Database,
  filter: { id: string } | { professionalId: string },
  decision: ReportDecision,
): Promise<void> {
  await database
    .updateTable('report')
    .set(decision)
    .where((builder) => builder.and({ ...filter, status: 'open' }))
    .execute();
}
