import type { Report } from '@rental/domain/moderation';
import { ApiError } from '../../infrastructure/api-error.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { closeOpenReports, getReport } from './report-queries.ts';

export async function dismissReport({ database, clock, user }: UserContext, reportId: string): Promise<Report> {
  const review = { reviewedBy: user.id, reviewedAt: getInstant(clock) };
  await closeOpenReports(database, { id: reportId }, { ...review, status: 'dismissed' });
  const report = await getReport(database, reportId);
  if (report.status !== 'dismissed') {
    throw new ApiError('INVALID_STATE', `Report ${reportId} is already ${report.status}`);
  }
  return report;
}
