import { createTextSchema, Id, Instant, type } from '../values/index.ts';

export const MAX_ROOM_COUNT = 40;
export const MAX_PHOTO_COUNT_PER_PARTY = 60;

export const REPORT_KINDS = ['move_in', 'move_out'] as const;
export const ReportKind = type.enumerated(...REPORT_KINDS);
export type ReportKind = typeof ReportKind.infer;

export const ROOM_CONDITIONS = ['good', 'worn', 'damaged'] as const;
const RoomCondition = type.enumerated(...ROOM_CONDITIONS);
export type RoomCondition = typeof RoomCondition.infer;

export const REPORT_PHOTO_SIZES = ['thumbnail', 'full'] as const;
export const ReportPhotoSize = type.enumerated(...REPORT_PHOTO_SIZES);
export type ReportPhotoSize = typeof ReportPhotoSize.infer;

export const RoomName = createTextSchema(1, 60);

export const RoomFields = type({ name: RoomName, condition: RoomCondition, notes: createTextSchema(0, 2000) });
export type RoomFields = typeof RoomFields.infer;

export const RemarkFields = type({ remark: createTextSchema(0, 2000) });
export type RemarkFields = typeof RemarkFields.infer;

const ReportPhoto = type({ id: Id, uploadId: Id, uploaderId: Id });
export type ReportPhoto = typeof ReportPhoto.infer;

const Room = type({
  /** A room that the move-out report took from the move-in report has the same id in both. */
  id: Id,
  name: 'string',
  /** Null until the author has checked the room. */
  condition: RoomCondition.or('null'),
  notes: 'string',
  /** Written by the party who is not the author. */
  remark: 'string',
  photos: ReportPhoto.array(),
});
export type Room = typeof Room.infer;

export const ConditionReport = type({
  id: Id,
  tenancyId: Id,
  kind: ReportKind,
  renterId: Id,
  ownerId: Id,
  authorId: Id,
  /** Increases with each change to `rooms`. */
  revision: 'number.integer',
  rooms: Room.array(),
  renterConfirmedAt: Instant.or('null'),
  ownerConfirmedAt: Instant.or('null'),
  /** Each party's copy of the PDF. Null until it is stored, and after that party's account is deleted. */
  renterDocumentId: Id.or('null'),
  ownerDocumentId: Id.or('null'),
  createdAt: Instant,
});
export type ConditionReport = typeof ConditionReport.infer;
