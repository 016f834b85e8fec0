import { getCounterpartId, getLeaseParty, getOtherLeaseParty } from '../leases/index.ts';
import type { Tenancy } from '../tenancies/index.ts';
import type { ConditionReport, ReportPhoto, Room } from './schemas.ts';

/** Where a report stands for one of its parties. */
export type ReportStage = 'writing' | 'reviewing' | 'to_confirm' | 'waiting' | 'frozen' | 'closed';

export interface Contribution {
  text: string;
  photos: ReportPhoto[];
}

export function createRoom({ id, name }: Pick<Room, 'id' | 'name'>): Room {
  return { id, name, condition: null, notes: '', remark: '', photos: [] };
}

export function isReportFrozen({ renterConfirmedAt, ownerConfirmedAt }: ConditionReport): boolean {
  return renterConfirmedAt !== null && ownerConfirmedAt !== null;
}

export function canEditReport(report: ConditionReport, tenancy: Tenancy): boolean {
  return !isReportFrozen(report) && tenancy.closedDate === null;
}

export function getReportStage(report: ConditionReport, tenancy: Tenancy, userId: string): ReportStage {
  if (!canEditReport(report, tenancy)) {
    return isReportFrozen(report) ? 'frozen' : 'closed';
  }
  if (report[`${getLeaseParty(report, userId)}ConfirmedAt`]) {
    return 'waiting';
  }
  if (report[`${getOtherLeaseParty(report, userId)}ConfirmedAt`]) {
    return 'to_confirm';
  }
  return report.authorId === userId ? 'writing' : 'reviewing';
}

/** Only a complete report can be confirmed. */
export function isReportComplete({ rooms }: ConditionReport): boolean {
  return rooms.length > 0 && rooms.every((room) => room.condition !== null);
}

export function listReportPhotos({ rooms }: ConditionReport): ReportPhoto[] {
  return rooms.flatMap((room) => room.photos);
}

export function countUserPhotos(report: ConditionReport, userId: string): number {
  return listReportPhotos(report).filter((photo) => photo.uploaderId === userId).length;
}

/** Returns the id of the party who adds remarks. */
export function getReviewerId(report: ConditionReport): string {
  return getCounterpartId(report, report.authorId);
}

/** Returns what `userId` wrote and photographed in `room`, or undefined if that is nothing. */
export function findContribution(report: ConditionReport, room: Room, userId: string): Contribution | undefined {
  const text = userId === report.authorId ? room.notes : room.remark;
  const photos = room.photos.filter((photo) => photo.uploaderId === userId);
  return text !== '' || photos.length > 0 ? { text, photos } : undefined;
}

/** The author cannot erase the reviewer's remark or photos by removing their room. */
export function canRemoveRoom(report: ConditionReport, room: Room): boolean {
  return findContribution(report, room, getReviewerId(report)) === undefined;
}
