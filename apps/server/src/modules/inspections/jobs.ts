import type { Job } from '../../infrastructure/jobs.ts';

export const jobs: Job[] = [];
