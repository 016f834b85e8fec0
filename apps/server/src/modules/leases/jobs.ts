import type { Job } from '../../infrastructure/jobs.ts';
import { fileLeaseJob } from './file-lease-job.ts';

export const jobs: Job[] = [fileLeaseJob];
