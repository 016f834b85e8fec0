import { REPORT_PHOTO_SIZES, type ReportPhoto, type ReportPhotoSize } from '@rental/domain/inspections';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { deleteFilesJob } from '../../infrastructure/files/delete-files-job.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';

/** A photo belongs to its report, so its key is under neither party's id. */
export function getReportPhotoKey(photoId: string, size: ReportPhotoSize): string {
  return `condition-reports/${photoId}.${size}`;
}

export async function storePhotoFiles(
  context: AppContext,
  photoId: string,
  files: Record<ReportPhotoSize, Uint8Array>,
): Promise<void> {
  for (const size of REPORT_PHOTO_SIZES) {
    const key = getReportPhotoKey(photoId, size);
    // An attempt that was rolled back may have left a file under the key.
    await context.privateFiles.delete(key);
    await context.privateFiles.create(key, files[size]);
  }
}

export async function readPhotoFile(context: AppContext, photoId: string, size: ReportPhotoSize): Promise<Buffer> {
  return requireFound(await context.privateFiles.read(getReportPhotoKey(photoId, size)), 'Photo', photoId);
}

export async function enqueuePhotoDeletion(transaction: Transaction, photos: ReportPhoto[]): Promise<void> {
  const keys = photos.flatMap(({ id }) => REPORT_PHOTO_SIZES.map((size) => getReportPhotoKey(id, size)));
  await enqueueJob(transaction, deleteFilesJob, { store: 'privateFiles', keys });
}
