import type { ApiInputs } from '@rental/contract';
import { isReportComplete, isReportFrozen } from '@rental/domain/inspections';
import { getLeaseParty } from '@rental/domain/leases';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { notifyTenancyCounterpart } from '../tenancies/notify-counterpart.ts';
import { lockPartyReport } from './lock-report.ts';
import { createReportChange, updateReport } from './queries.ts';
import { storeReportPdfJob } from './store-report-pdf-job.ts';

export function confirmReport(
  context: UserContext,
  { reportId, revision }: ApiInputs['inspections']['confirm'],
): Promise<void> {
  const { clock, user } = context;
  return context.database.transaction().execute(async (transaction) => {
    const { tenancy, report } = await lockPartyReport(transaction, reportId, user.id);
    if (revision !== report.revision) {
      throw new ApiError('CONDITION_REPORT_CHANGED', `revision must be ${report.revision}, received ${revision}`);
    }
    if (!isReportComplete(report)) {
      throw new ApiError(
        'CONDITION_REPORT_INCOMPLETE',
        `Condition report ${reportId} needs rooms that each have a condition`,
      );
    }
    const party = getLeaseParty(report, user.id);
    if (report[`${party}ConfirmedAt`]) {
      return;
    }

    const isFrozen = isReportFrozen(
      await updateReport(transaction, reportId, { [`${party}ConfirmedAt`]: getInstant(clock) }),
    );
    if (isFrozen) {
      await enqueueJob(transaction, storeReportPdfJob, { reportId, ownerId: report.ownerId });
    }
    const notificationChanges = await notifyTenancyCounterpart(transaction, context, tenancy, {
      type: isFrozen ? 'condition_report_filed' : 'condition_report_confirmed',
      path: `/condition-reports/${reportId}`,
    });
    await appendSyncChanges(transaction, [createReportChange(report), ...notificationChanges]);
  });
}
