import type { Profile, ProfileFacts } from '@rental/domain/profiles';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { storeProfileFacts } from './store-profile-facts.ts';

export function saveProfile(context: UserContext, facts: ProfileFacts): Promise<Profile> {
  return context.database.transaction().execute(async (transaction) => {
    const renter = await lockUser(transaction, context.user.id);
    const { profile, changes } = await storeProfileFacts(transaction, context.clock, renter, facts);
    await appendSyncChanges(transaction, changes);
    return profile;
  });
}
