import type { Job } from '../../infrastructure/jobs.ts';
import { storeReportPdfJob } from './store-report-pdf-job.ts';

export const jobs: Job[] = [storeReportPdfJob];
