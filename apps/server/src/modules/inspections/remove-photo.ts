import type { ApiInputs } from '@rental/contract';
import { listReportPhotos } from '@rental/domain/inspections';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { enqueuePhotoDeletion } from './photo-files.ts';
import { reviseReport } from './revise-report.ts';

export function removePhoto(
  context: UserContext,
  { reportId, photoId }: ApiInputs['inspections']['removePhoto'],
): Promise<void> {
  return reviseReport(context, reportId, async (report, transaction) => {
    const photo = listReportPhotos(report).find(({ id }) => id === photoId);
    if (!photo) {
      return report.rooms;
    }
    if (photo.uploaderId !== context.user.id) {
      throw new ApiError('FORBIDDEN', `Only the party who added photo ${photoId} may remove it`);
    }
    await enqueuePhotoDeletion(transaction, [photo]);
    return report.rooms.map((room) => ({ ...room, photos: room.photos.filter(({ id }) => id !== photoId) }));
  });
}
