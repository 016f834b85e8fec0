import type { RenterSummary } from '@rental/domain/invitations';
import type { UserContext } from '../../infrastructure/context.ts';
import { getOwnerListing } from '../listings/queries.ts';
import { findRenterSummaries } from './candidate-queries.ts';

/** Only an active listing has matches, so an unverified professional sees nobody. */
export async function listRenters({ database, user }: UserContext, listingId: string): Promise<RenterSummary[]> {
  const listing = await getOwnerListing(database, listingId, user.id);
  return findRenterSummaries(database, listing.id);
}
