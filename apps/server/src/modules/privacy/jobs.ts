import type { Job } from '../../infrastructure/jobs.ts';

/** Deletes by directory, which also covers previews and the files of transactions that were rolled back. */
export const deleteUserFilesJob: Job<{ userId: string }> = {
  name: 'delete-user-files',
  run: ({ privateFiles }, { userId }) => privateFiles.deleteDirectory(userId),
};

export const jobs: Job[] = [deleteUserFilesJob];
