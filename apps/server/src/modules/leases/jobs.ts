import type { Job } from '../../infrastructure/jobs.ts';
import { storeLeasePdfJob } from './store-lease-pdf-job.ts';

export const jobs: Job[] = [storeLeasePdfJob];
