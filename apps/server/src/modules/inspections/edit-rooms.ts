import type { ApiInputs } from '@rental/contract';
import { canRemoveRoom, createRoom, MAX_ROOM_COUNT, type ConditionReport } from '@rental/domain/inspections';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { deletePhotoFiles } from './photo-files.ts';
import { getRoom, replaceRoom, reviseReport } from './revise-report.ts';

type Inputs = ApiInputs['inspections'];

function assertAuthor(report: ConditionReport, userId: string): void {
  if (report.authorId !== userId) {
    throw new ApiError('FORBIDDEN', `Only the author of condition report ${report.id} may edit its rooms`);
  }
}

/** Adds the room if the report has none with `roomId`. */
export function saveRoom(context: UserContext, { reportId, roomId, ...fields }: Inputs['saveRoom']): Promise<void> {
  return reviseReport(context, reportId, (report) => {
    assertAuthor(report, context.user.id);
    const room = report.rooms.find(({ id }) => id === roomId);
    if (room) {
      return replaceRoom(report, { ...room, ...fields });
    }
    if (report.rooms.length >= MAX_ROOM_COUNT) {
      throw new ApiError('TOO_MANY_ROOMS', `A condition report may have at most ${MAX_ROOM_COUNT} rooms`);
    }
    return [...report.rooms, { ...createRoom({ id: roomId, name: fields.name }), ...fields }];
  });
}

export function removeRoom(context: UserContext, { reportId, roomId }: Inputs['removeRoom']): Promise<void> {
  return reviseReport(context, reportId, async (report, transaction) => {
    assertAuthor(report, context.user.id);
    const room = report.rooms.find(({ id }) => id === roomId);
    if (room && !canRemoveRoom(report, room)) {
      throw new ApiError('ROOM_HAS_REMARKS', `Room ${roomId} holds the other party's remark or photos`);
    }
    await deletePhotoFiles(transaction, room?.photos ?? []);
    return report.rooms.filter(({ id }) => id !== roomId);
  });
}

export function saveRemark(context: UserContext, { reportId, roomId, remark }: Inputs['saveRemark']): Promise<void> {
  return reviseReport(context, reportId, (report) => {
    if (report.authorId === context.user.id) {
      throw new ApiError('FORBIDDEN', `The author of condition report ${reportId} may not edit its remarks`);
    }
    return replaceRoom(report, { ...getRoom(report, roomId), remark });
  });
}
