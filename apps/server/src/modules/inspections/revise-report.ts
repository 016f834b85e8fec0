import { isDeepStrictEqual } from 'node:util';
import { isReportFrozen, type ConditionReport, type Room } from '@rental/domain/inspections';
import { getOtherLeaseParty } from '@rental/domain/leases';
import { ApiError, requireFound } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { notifyTenancyCounterpart } from '../tenancies/notify-counterpart.ts';
import { lockPartyReport } from './lock-report.ts';
import { createReportChange, updateReport } from './queries.ts';

export function getRoom({ rooms }: ConditionReport, roomId: string): Room {
  const room = rooms.find(({ id }) => id === roomId);
  return requireFound(room, 'Room', roomId);
}

export function replaceRoom({ rooms }: ConditionReport, newRoom: Room): Room[] {
  return rooms.map((room) => (room.id === newRoom.id ? newRoom : room));
}

/** Stores the result of `editRooms` as a new revision, which nobody has confirmed. An equal result changes nothing. */
export function reviseReport(
  context: UserContext,
  reportId: string,
  editRooms: (report: ConditionReport, transaction: Transaction) => Room[] | Promise<Room[]>,
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { tenancy, report } = await lockPartyReport(transaction, reportId, context.user.id);
    if (isReportFrozen(report)) {
      throw new ApiError('CONDITION_REPORT_CLOSED', `Both parties have confirmed condition report ${reportId}`);
    }
    const rooms = await editRooms(report, transaction);
    if (isDeepStrictEqual(rooms, report.rooms)) {
      return;
    }
    await updateReport(transaction, reportId, {
      rooms: JSON.stringify(rooms),
      revision: report.revision + 1,
      renterConfirmedAt: null,
      ownerConfirmedAt: null,
    });
    const changes = [createReportChange(report)];
    if (report[`${getOtherLeaseParty(report, context.user.id)}ConfirmedAt`]) {
      const notification = { type: 'condition_report_changed', path: `/condition-reports/${reportId}` } as const;
      changes.push(...(await notifyTenancyCounterpart(transaction, context, tenancy, notification)));
    }
    await appendSyncChanges(transaction, changes);
  });
}
