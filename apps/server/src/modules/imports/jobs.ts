import { enqueueJob, type Job } from '../../infrastructure/jobs.ts';
import { findUnfinishedImports, type ImportKey } from './queries.ts';
import { writeNextBatch } from './write-next-batch.ts';

export const writeImportJob: Job<ImportKey> = {
  name: 'write-import',
  async run(context, importKey) {
    let hasWrittenBatch = true;
    while (hasWrittenBatch) {
      hasWrittenBatch = await writeNextBatch(context, importKey);
    }
  },
};

// The job of a killed process stays locked for hours, which is too long for someone who is waiting.
const resumeImportsJob: Job = {
  name: 'resume-imports',
  schedule: '* * * * *',
  async run({ database }) {
    for (const importKey of await findUnfinishedImports(database)) {
      await enqueueJob(database, writeImportJob, importKey, { key: `${writeImportJob.name}:${importKey.id}` });
    }
  },
};

export const jobs: Job[] = [writeImportJob, resumeImportsJob];
