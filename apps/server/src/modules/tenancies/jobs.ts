import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { Job } from '../../infrastructure/jobs.ts';
import { endExpiredTenancies } from './queries.ts';

const endExpiredTenanciesJob: Job = {
  name: 'end-expired-tenancies',
  schedule: '5 * * * *',
  async run({ database, clock }) {
    await database.transaction().execute(async (transaction) => {
      await appendSyncChanges(transaction, await endExpiredTenancies(transaction, getInstant(clock)));
    });
  },
};

export const jobs: Job[] = [endExpiredTenanciesJob];
