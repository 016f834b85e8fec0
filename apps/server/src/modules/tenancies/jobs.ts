import { getHorizonDate } from '@rental/domain/tenancies';
import { getCalendarDate } from '@rental/domain/values';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Job } from '../../infrastructure/jobs.ts';
import { listExpiredTenancies, listTenanciesToExtend } from './queries.ts';
import { reconcileTenancy } from './reconcile-tenancy.ts';
import { sendPaymentRemindersJob } from './reminder-job.ts';

async function reconcileTenancies(database: Database, clock: Clock, tenancies: { id: string }[]): Promise<void> {
  for (const { id } of tenancies) {
    await database.transaction().execute(async (transaction) => {
      await appendSyncChanges(transaction, await reconcileTenancy(transaction, clock, id));
    });
  }
}

const endExpiredTenanciesJob: Job = {
  name: 'end-expired-tenancies',
  schedule: '5 * * * *',
  async run({ database, clock }) {
    await reconcileTenancies(database, clock, await listExpiredTenancies(database, getInstant(clock)));
  },
};

const extendRentSchedulesJob: Job = {
  name: 'extend-rent-schedules',
  // At 12:00 UTC, every time zone has reached UTC's date.
  schedule: '10 12 * * *',
  async run({ database, clock }) {
    const horizonDate = getHorizonDate(getCalendarDate(clock.now(), 'UTC'));
    await reconcileTenancies(database, clock, await listTenanciesToExtend(database, horizonDate));
  },
};

export const jobs: Job[] = [endExpiredTenanciesJob, extendRentSchedulesJob, sendPaymentRemindersJob];
