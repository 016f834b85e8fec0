import type { ApiInputs } from '@rental/contract';
import { isReportComplete, isReportFrozen } from '@rental/domain/inspections';
import { getLeaseParty, getOtherLeaseParty } from '@rental/domain/leases';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { fileReportJob } from './file-report-job.ts';
import { lockPartyReport } from './lock-report.ts';
import { notifyParties } from './notify-parties.ts';
import { createReportChange, updateReport } from './queries.ts';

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
      await enqueueJob(transaction, fileReportJob, { reportId, ownerId: report.ownerId });
    }
    const notificationChanges = await notifyParties(transaction, clock, {
      tenancy,
      report,
      type: isFrozen ? 'condition_report_filed' : 'condition_report_confirmed',
      parties: [getOtherLeaseParty(report, user.id)],
    });
    await appendSyncChanges(transaction, [createReportChange(report), ...notificationChanges]);
  });
}
