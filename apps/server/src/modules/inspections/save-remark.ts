import type { ApiInputs } from '@rental/contract';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { getRoom, replaceRoom, reviseReport } from './revise-report.ts';

export function saveRemark(
  context: UserContext,
  { reportId, roomId, remark }: ApiInputs['inspections']['saveRemark'],
): Promise<void> {
  return reviseReport(context, reportId, (report) => {
    if (report.authorId === context.user.id) {
      throw new ApiError('FORBIDDEN', `The author of condition report ${reportId} may not edit its remarks`);
    }
    return replaceRoom(report, { ...getRoom(report, roomId), remark });
  });
}
