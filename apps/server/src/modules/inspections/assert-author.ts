import type { ConditionReport } from '@rental/domain/inspections';
import { ApiError } from '../../infrastructure/api-error.ts';

export function assertAuthor(report: ConditionReport, userId: string): void {
  if (report.authorId !== userId) {
    throw new ApiError('FORBIDDEN', `Only the author of condition report ${report.id} may edit its rooms`);
  }
}
