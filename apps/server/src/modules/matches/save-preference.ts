import type { PreferenceFields, SearchPreference } from '@rental/domain/matches';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { assertCityExists } from '../cities/queries.ts';
import { upsertPreference } from './queries.ts';

export function savePreference(context: UserContext, fields: PreferenceFields): Promise<SearchPreference> {
  return context.database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, context.user.id);
    await assertCityExists(transaction, fields.cityId);
    const preference = await upsertPreference(transaction, user.id, fields);
    await appendSyncChanges(transaction, [{ collection: 'preferences', recordId: user.id, userIds: [user.id] }]);
    return preference;
  });
}
