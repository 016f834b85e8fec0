import { DAY_MS } from '@rental/domain/values';
import { getInstant } from '../../infrastructure/clock.ts';
import { deleteFilesJob } from '../../infrastructure/files/delete-files-job.ts';
import { enqueueJob, type Job } from '../../infrastructure/jobs.ts';
import { getPrivateFileKey } from './upload-queries.ts';

const deleteUnconfirmedUploadsJob: Job = {
  name: 'delete-unconfirmed-uploads',
  schedule: '15 * * * *',
  async run({ database, clock }) {
    await database.transaction().execute(async (transaction) => {
      const uploads = await transaction
        .deleteFrom('upload')
        .where('createdAt', '<', getInstant(clock, -DAY_MS))
        .returningAll()
        .execute();
      await enqueueJob(transaction, deleteFilesJob, { store: 'privateFiles', keys: uploads.map(getPrivateFileKey) });
    });
  },
};

export const jobs: Job[] = [deleteUnconfirmedUploadsJob];
