import {
  ConditionReport,
  MAX_ROOM_COUNT,
  RemarkFields,
  ReportKind,
  ReportPhotoSize,
  RoomFields,
  RoomName,
} from '@rental/domain/inspections';
import { Id, type } from '@rental/domain/values';
import { defineRoute, NoContent } from './define-route.ts';

const ByRoom = type({ reportId: Id, roomId: Id });
const ByPhoto = type({ reportId: Id, photoId: Id });

export const routes = {
  /** A move-out report takes the move-in report's rooms instead of `roomNames`, if there is one. */
  start: defineRoute('POST', '/condition-reports')
    .input(type({ tenancyId: Id, kind: ReportKind, roomNames: RoomName.array().atMostLength(MAX_ROOM_COUNT) }))
    .output(ConditionReport),
  saveRoom: defineRoute('PUT', '/condition-reports/{reportId}/rooms/{roomId}')
    .input(RoomFields.merge(ByRoom))
    .output(NoContent),
  removeRoom: defineRoute('DELETE', '/condition-reports/{reportId}/rooms/{roomId}').input(ByRoom).output(NoContent),
  saveRemark: defineRoute('PUT', '/condition-reports/{reportId}/rooms/{roomId}/remark')
    .input(RemarkFields.merge(ByRoom))
    .output(NoContent),
  addPhoto: defineRoute('POST', '/condition-reports/{reportId}/rooms/{roomId}/photos')
    .input(ByRoom.merge({ uploadId: Id }))
    .output(NoContent),
  removePhoto: defineRoute('DELETE', '/condition-reports/{reportId}/photos/{photoId}').input(ByPhoto).output(NoContent),
  getPhoto: defineRoute('GET', '/condition-reports/{reportId}/photos/{photoId}/{size}')
    .input(ByPhoto.merge({ size: ReportPhotoSize }))
    .output(type({ dataUrl: 'string' })),
  confirm: defineRoute('POST', '/condition-reports/{reportId}/confirm')
    .input(type({ reportId: Id, revision: 'number.integer' }))
    .output(NoContent),
};

export const collections = { conditionReports: ConditionReport };

export const errorStatuses = {
  CONDITION_REPORT_CHANGED: 409,
  CONDITION_REPORT_CLOSED: 409,
  CONDITION_REPORT_INCOMPLETE: 422,
  ROOM_HAS_REMARKS: 409,
  TOO_MANY_REPORT_PHOTOS: 422,
  TOO_MANY_ROOMS: 422,
};
