import type { ApiInputs } from '@rental/contract';
import { countUserPhotos, listReportPhotos, MAX_PHOTO_COUNT_PER_PARTY } from '@rental/domain/inspections';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { deriveId } from '../../infrastructure/derive-id.ts';
import { consumeUpload } from '../documents/consume-upload.ts';
import { readUpload } from '../documents/read-upload.ts';
import { storePhotoFiles } from './photo-files.ts';
import { getPartyReport } from './queries.ts';
import { getRoom, replaceRoom, reviseReport } from './revise-report.ts';

export async function addPhoto(
  context: UserContext,
  { reportId, roomId, uploadId }: ApiInputs['inspections']['addPhoto'],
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
    await consumeUpload(transaction, uploadId, uploaderId);

    // With the revision in it, no request can repeat the id of another photo, or of one that was removed.
    const id = deriveId(context, 'report-photo', reportId, report.revision, uploadId);
    await storePhotoFiles(context, id, files);
    return replaceRoom(report, { ...room, photos: [...room.photos, { id, uploadId, uploaderId }] });
  });
}
