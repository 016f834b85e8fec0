import type { ApiInputs } from '@rental/contract';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { loadSyncedSettings, upsertSettings } from './queries.ts';

export function setCategory(context: UserContext, input: ApiInputs['notifications']['setCategory']): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, context.user.id);
    const [settings] = await loadSyncedSettings(transaction, user.id, [user.id]);
    const otherCategories = (settings?.disabledCategories ?? []).filter((category) => category !== input.category);
    const disabledCategories = input.isEnabled ? otherCategories : [...otherCategories, input.category];
    await appendSyncChanges(transaction, [await upsertSettings(transaction, user.id, disabledCategories)]);
  });
}
