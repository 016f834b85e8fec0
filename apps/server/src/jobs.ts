import { deleteFilesJob } from './infrastructure/files/delete-files-job.ts';
import type { Job } from './infrastructure/jobs.ts';
import * as accounts from './modules/accounts/jobs.ts';
import * as documents from './modules/documents/jobs.ts';
import * as imports from './modules/imports/jobs.ts';
import * as inspections from './modules/inspections/jobs.ts';
import * as leases from './modules/leases/jobs.ts';
import * as listings from './modules/listings/jobs.ts';
import * as matches from './modules/matches/jobs.ts';
import * as notifications from './modules/notifications/jobs.ts';
import * as privacy from './modules/privacy/jobs.ts';
import * as tenancies from './modules/tenancies/jobs.ts';
import * as viewings from './modules/viewings/jobs.ts';

export const jobs: Job[] = [
  deleteFilesJob,
  ...accounts.jobs,
  ...documents.jobs,
  ...imports.jobs,
  ...inspections.jobs,
  ...leases.jobs,
  ...listings.jobs,
  ...matches.jobs,
  ...notifications.jobs,
  ...privacy.jobs,
  ...tenancies.jobs,
  ...viewings.jobs,
];
