import type { Job } from '../../infrastructure/jobs.ts';
import { fileReportJob } from './file-report-job.ts';

export const jobs: Job[] = [fileReportJob];
