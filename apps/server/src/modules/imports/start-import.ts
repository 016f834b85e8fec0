import type { ApiInputs } from '@rental/contract';
import { claimRecordId } from '../../infrastructure/claim-record-id.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { lockUser } from '../accounts/queries.ts';
import { consumeUpload } from '../documents/consume-upload.ts';
import { writeImportJob } from './jobs.ts';
import { planImport } from './plan-import.ts';
import { findImportReport, insertImport } from './queries.ts';
import { listProblems } from './summarize-rejections.ts';

/** Stores the upload's good rows for a job to write, and deletes the file. */
export async function startImport(context: UserContext, input: ApiInputs['imports']['start']): Promise<void> {
  const { id, fileName } = input;
  const ownerId = context.user.id;
  if (await findImportReport(context.database, id, ownerId)) {
    return claimRecordId(context.database, context, input);
  }
  const { rows, rejections } = await planImport(context, input);

  await context.database.transaction().execute(async (transaction) => {
    await claimRecordId(transaction, context, input);
    await lockUser(transaction, ownerId);
    // A retry can have committed while this request read the file.
    if (await findImportReport(transaction, id, ownerId)) {
      return;
    }
    await consumeUpload(transaction, id, ownerId);
    const problems = JSON.stringify(listProblems(rejections));
    await insertImport(transaction, { id, ownerId, fileName, problems, createdAt: getInstant(context.clock) }, rows);
    await enqueueJob(transaction, writeImportJob, { id, ownerId });
  });
}
