import { DAY_MS } from '@rental/domain/values';
import { getInstant } from '../../infrastructure/clock.ts';
import { deleteFilesJob } from '../../infrastructure/files/delete-files-job.ts';
import { enqueueJob, type Job } from '../../infrastructure/jobs.ts';
import { deleteUnusedPhotos, getPhotoKeys } from './photo-queries.ts';

// An editor that is still open holds photos that no listing uses yet.
const UNUSED_PHOTO_RETENTION_MS = 7 * DAY_MS;

const deleteUnusedPhotosJob: Job = {
  name: 'delete-unused-photos',
  schedule: '25 3 * * *',
  async run({ database, clock }) {
    await database.transaction().execute(async (transaction) => {
      const photoIds = await deleteUnusedPhotos(transaction, getInstant(clock, -UNUSED_PHOTO_RETENTION_MS));
      await enqueueJob(transaction, deleteFilesJob, { store: 'publicFiles', keys: photoIds.flatMap(getPhotoKeys) });
    });
  },
};

export const jobs: Job[] = [deleteUnusedPhotosJob];
