import type { ApiInputs } from '@rental/contract';
import { createRoom, MAX_ROOM_COUNT } from '@rental/domain/inspections';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { assertAuthor } from './assert-author.ts';
import { replaceRoom, reviseReport } from './revise-report.ts';

/** Adds the room if the report has none with `roomId`. */
export function saveRoom(
  context: UserContext,
  { reportId, roomId, ...fields }: ApiInputs['inspections']['saveRoom'],
): Promise<void> {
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
