import type { User } from '@rental/domain/accounts';
import { calculateCompleteness, type Profile, type ProfileFacts } from '@rental/domain/profiles';
import { getCalendarDate } from '@rental/domain/values';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { createUserChange, updateUser } from '../accounts/queries.ts';
import { getUserConversationChanges } from '../conversations/queries.ts';
import { upsertProfile } from './queries.ts';

/** Replaces the profile of a locked `renter`. The legal name also becomes the name that others see. */
export async function storeProfileFacts(
  transaction: Transaction,
  clock: Clock,
  renter: User,
  facts: ProfileFacts,
): Promise<{ profile: Profile; changes: SyncChange[] }> {
  if (facts.dob !== null && facts.dob >= getCalendarDate(clock.now(), 'UTC')) {
    throw new ApiError('BIRTH_DATE_NOT_PAST', 'dob must be before today');
  }
  const profile = { ...facts, id: renter.id, completeness: calculateCompleteness(facts) };
  const changes = [await upsertProfile(transaction, profile)];
  if (facts.legalName !== '' && facts.legalName !== renter.displayName) {
    await updateUser(transaction, renter.id, { displayName: facts.legalName });
    changes.push(createUserChange(renter.id), ...(await getUserConversationChanges(transaction, renter.id)));
  }
  return { profile, changes };
}
