import type { User } from '@rental/domain/accounts';
import { listReportPhotos } from '@rental/domain/inspections';
import { getOtherLeaseParty, getRoleParty } from '@rental/domain/leases';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { findUser } from '../accounts/queries.ts';
import { enqueuePhotoDeletion } from './photo-files.ts';
import { createReportChange } from './queries.ts';

/**
 * A step of account deletion. Clears the references that block the deletion of the user's report PDFs. A report stays
 * with the other party, and is deleted with its photos if that account is gone too.
 */
export async function releaseUserReports(transaction: Transaction, user: User): Promise<SyncChange[]> {
  const party = getRoleParty(user.role);
  const reports = await transaction
    .updateTable('conditionReport')
    .set(`${party}DocumentId`, null)
    .where(`${party}Id`, '=', user.id)
    .returningAll()
    .execute();
  for (const report of reports) {
    const otherUser = await findUser(transaction, report[`${getOtherLeaseParty(report, user.id)}Id`]);
    if (!otherUser) {
      await transaction.deleteFrom('conditionReport').where('id', '=', report.id).execute();
      await enqueuePhotoDeletion(transaction, listReportPhotos(report));
    }
  }
  return reports.map(createReportChange);
}
