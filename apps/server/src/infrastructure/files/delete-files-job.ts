import type { Job } from '../jobs.ts';

/** Enqueue it in the transaction that deletes the files' rows, so that a rollback keeps the files. */
export const deleteFilesJob: Job<{ store: 'publicFiles' | 'privateFiles'; keys: string[] }> = {
  name: 'delete-files',
  async run(context, { store, keys }) {
    for (const key of keys) {
      await context[store].delete(key);
    }
  },
};
