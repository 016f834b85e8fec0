import { randomUUID } from 'node:crypto';
import type { ApiInputs } from '@rental/contract';
import { createRoom, type ConditionReport } from '@rental/domain/inspections';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUnclosedTenancy } from './lock-report.ts';
import { createReportChange, findTenancyReport, insertConditionReport } from './queries.ts';

/** A tenancy has one report of each kind, so a retry, or a second party who starts it, gets the existing one. */
export function startReport(
  context: UserContext,
  { tenancyId, kind, roomNames }: ApiInputs['inspections']['start'],
): Promise<ConditionReport> {
  return context.database.transaction().execute(async (transaction) => {
    const { renterId, ownerId } = await lockUnclosedTenancy(transaction, tenancyId, context.user.id);
    const existingReport = await findTenancyReport(transaction, tenancyId, kind);
    if (existingReport) {
      return existingReport;
    }
    const moveInReport = await findTenancyReport(transaction, tenancyId, 'move_in');
    const rooms = moveInReport?.rooms ?? roomNames.map((name) => ({ id: randomUUID(), name }));
    const report = await insertConditionReport(transaction, {
      id: randomUUID(),
      tenancyId,
      kind,
      renterId,
      ownerId,
      authorId: context.user.id,
      revision: 1,
      rooms: JSON.stringify(rooms.map(createRoom)),
      createdAt: getInstant(context.clock),
    });
    await appendSyncChanges(transaction, [createReportChange(report)]);
    return report;
  });
}
