import { partyApi } from '../accounts/authorize.ts';
import { addPhoto } from './add-photo.ts';
import { confirmReport } from './confirm-report.ts';
import { getPhoto } from './get-photo.ts';
import { removePhoto } from './remove-photo.ts';
import { removeRoom } from './remove-room.ts';
import { saveRemark } from './save-remark.ts';
import { saveRoom } from './save-room.ts';
import { startReport } from './start-report.ts';

export const router = {
  start: partyApi.inspections.start.handler(({ context, input }) => startReport(context, input)),
  saveRoom: partyApi.inspections.saveRoom.handler(({ context, input }) => saveRoom(context, input)),
  removeRoom: partyApi.inspections.removeRoom.handler(({ context, input }) => removeRoom(context, input)),
  saveRemark: partyApi.inspections.saveRemark.handler(({ context, input }) => saveRemark(context, input)),
  addPhoto: partyApi.inspections.addPhoto.handler(({ context, input }) => addPhoto(context, input)),
  removePhoto: partyApi.inspections.removePhoto.handler(({ context, input }) => removePhoto(context, input)),
  getPhoto: partyApi.inspections.getPhoto.handler(({ context, input }) => getPhoto(context, input)),
  confirm: partyApi.inspections.confirm.handler(({ context, input }) => confirmReport(context, input)),
};
