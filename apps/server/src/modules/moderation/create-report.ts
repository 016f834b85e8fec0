import type { ApiInputs } from '@rental/contract';
import { ApiError } from '../../infrastructure/api-error.ts';
import { claimRecordId } from '../../infrastructure/claim-record-id.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { createSearchKey } from '../cities/search-key.ts';
import { getReadableListing } from '../listings/queries.ts';
import { hasReport, insertReport } from './report-queries.ts';

export function createReport(context: UserContext, input: ApiInputs['moderation']['createReport']): Promise<void> {
  const { database, clock, user } = context;
  return database.transaction().execute(async (transaction) => {
    await claimRecordId(transaction, context, input);
    await lockUser(transaction, user.id);
    const listing = await getReadableListing(transaction, input.listingId, user.id);
    await insertReport(transaction, {
      ...input,
      reporterId: user.id,
      professionalId: listing.ownerId,
      listingTitle: listing.title,
      searchKey: [listing.title, listing.ownerName].map(createSearchKey).join(' '),
      status: 'open',
      createdAt: getInstant(clock),
    });
    if (!(await hasReport(transaction, input.id, user.id))) {
      throw new ApiError('ALREADY_REPORTED', `User ${user.id} already has an open report about listing ${listing.id}`);
    }
  });
}
