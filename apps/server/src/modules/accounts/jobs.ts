import { getInstant } from '../../infrastructure/clock.ts';
import type { Job } from '../../infrastructure/jobs.ts';

const deleteExpiredCredentialsJob: Job = {
  name: 'delete-expired-credentials',
  schedule: '5 * * * *',
  async run({ database, clock }) {
    const now = getInstant(clock);
    await database.deleteFrom('emailCode').where('expiresAt', '<', now).execute();
    await database.deleteFrom('session').where('refreshExpiresAt', '<', now).execute();
    await database.deleteFrom('rateLimit').where('expiresAt', '<', now).execute();
  },
};

export const jobs: Job[] = [deleteExpiredCredentialsJob];
