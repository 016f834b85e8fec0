import type { ApiInputs } from '@rental/contract';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { addListingFollower } from '../listings/preview-queries.ts';
import { lockReadableListing } from '../listings/queries.ts';
import { createListingMarkChange, upsertListingMark } from './queries.ts';

export function markListing(context: UserContext, input: ApiInputs['matches']['markListing']): Promise<void> {
  const { id: listingId, kind } = input;
  return context.database.transaction().execute(async (transaction) => {
    const { id: userId } = await lockUser(transaction, context.user.id);
    const { rent, currency } = await lockReadableListing(transaction, listingId, userId);
    const createdAt = getInstant(context.clock);
    await upsertListingMark(transaction, { userId, listingId, kind, rent, currency, createdAt });
    const previewChange = await addListingFollower(transaction, listingId, userId);
    await appendSyncChanges(transaction, [createListingMarkChange(listingId, userId), previewChange]);
  });
}
