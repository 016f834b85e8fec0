import { randomUUID } from 'node:crypto';
import type { ApiInputs } from '@rental/contract';
import {
  countUserPhotos,
  listReportPhotos,
  MAX_PHOTO_COUNT_PER_PARTY,
  REPORT_PHOTO_SIZES,
} from '@rental/domain/inspections';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { deleteFilesJob } from '../../infrastructure/files/delete-files-job.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { readUpload } from '../documents/read-upload.ts';
import { claimUpload, getPrivateFileKey } from '../documents/upload-queries.ts';
import { deletePhotoFiles, getReportPhotoKey } from './photo-files.ts';
import { getPartyReport } from './queries.ts';
import { getRoom, replaceRoom, reviseReport } from './revise-report.ts';

type Inputs = ApiInputs['inspections'];

export async function addPhoto(
  context: UserContext,
  { reportId, roomId, uploadId }: Inputs['addPhoto'],
): Promise<void> {
  const uploaderId = context.user.id;
  const existingPhotos = listReportPhotos(await getPartyReport(context.database, reportId, uploaderId));
  if (existingPhotos.some((photo) => photo.uploadId === uploadId)) {
    return;
  }
  const files = await context.media.run('renderReportPhoto', () => readUpload(context, uploadId));

  await reviseReport(context, reportId, async (report, transaction) => {
    const room = getRoom(report, roomId);
    if (countUserPhotos(report, uploaderId) >= MAX_PHOTO_COUNT_PER_PARTY) {
      throw new ApiError('TOO_MANY_REPORT_PHOTOS', `A party may add at most ${MAX_PHOTO_COUNT_PER_PARTY} photos`);
    }
    await claimUpload(transaction, uploadId, uploaderId);
    const uploadKey = getPrivateFileKey({ ownerId: uploaderId, id: uploadId });
    await enqueueJob(transaction, deleteFilesJob, { store: 'privateFiles', keys: [uploadKey] });

    // The server chooses the id, so that no request can name the file of another photo.
    const photo = { id: randomUUID(), uploadId, uploaderId };
    for (const size of REPORT_PHOTO_SIZES) {
      await context.privateFiles.create(getReportPhotoKey(photo.id, size), files[size]);
    }
    return replaceRoom(report, { ...room, photos: [...room.photos, photo] });
  });
}

export function removePhoto(context: UserContext, { reportId, photoId }: Inputs['removePhoto']): Promise<void> {
  return reviseReport(context, reportId, async (report, transaction) => {
    const photo = listReportPhotos(report).find(({ id }) => id === photoId);
    if (!photo) {
      return report.rooms;
    }
    if (photo.uploaderId !== context.user.id) {
      throw new ApiError('FORBIDDEN', `Only the party who added photo ${photoId} may remove it`);
    }
    await deletePhotoFiles(transaction, [photo]);
    return report.rooms.map((room) => ({ ...room, photos: room.photos.filter(({ id }) => id !== photoId) }));
  });
}
