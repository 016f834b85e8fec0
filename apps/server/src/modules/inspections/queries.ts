import type { ConditionReport, ReportKind } from '@rental/domain/inspections';
import type { Insertable, Updateable } from 'kysely';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';

export function loadSyncedReports(database: Database, userId: string, ids: string[]): Promise<ConditionReport[]> {
  return database
    .selectFrom('conditionReport')
    .selectAll()
    .where('id', 'in', ids)
    .where(({ or }) => or({ renterId: userId, ownerId: userId }))
    .execute();
}

export async function getPartyReport(database: Database, reportId: string, userId: string): Promise<ConditionReport> {
  const [report] = await loadSyncedReports(database, userId, [reportId]);
  return requireFound(report, 'Condition report', reportId);
}

export function findTenancyReport(
  database: Database,
  tenancyId: string,
  kind: ReportKind,
): Promise<ConditionReport | undefined> {
  return database
    .selectFrom('conditionReport')
    .selectAll()
    .where('tenancyId', '=', tenancyId)
    .where('kind', '=', kind)
    .executeTakeFirst();
}

export function insertConditionReport(
  transaction: Transaction,
  report: Insertable<Schema['conditionReport']>,
): Promise<ConditionReport> {
  return transaction.insertInto('conditionReport').values(report).returningAll().executeTakeFirstOrThrow();
}

export function updateReport(
  transaction: Transaction,
  reportId: string,
  columns: Updateable<Schema['conditionReport']>,
): Promise<ConditionReport> {
  return transaction
    .updateTable('conditionReport')
    .set(columns)
    .where('id', '=', reportId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function createReportChange({ id, renterId, ownerId }: ConditionReport): SyncChange {
  return { collection: 'conditionReports', recordId: id, userIds: [renterId, ownerId] };
}
