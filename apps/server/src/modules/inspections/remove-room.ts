import type { ApiInputs } from '@rental/contract';
import { canRemoveRoom } from '@rental/domain/inspections';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { assertAuthor } from './assert-author.ts';
import { enqueuePhotoDeletion } from './photo-files.ts';
import { reviseReport } from './revise-report.ts';

export function removeRoom(
  context: UserContext,
  { reportId, roomId }: ApiInputs['inspections']['removeRoom'],
): Promise<void> {
  return reviseReport(context, reportId, async (report, transaction) => {
    assertAuthor(report, context.user.id);
    const room = report.rooms.find(({ id }) => id === roomId);
    if (room && !canRemoveRoom(report, room)) {
      throw new ApiError('ROOM_HAS_REMARKS', `Room ${roomId} holds the other party's remark or photos`);
    }
    await enqueuePhotoDeletion(transaction, room?.photos ?? []);
    return report.rooms.filter(({ id }) => id !== roomId);
  });
}
