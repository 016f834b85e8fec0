import { MAX_TEMPLATE_COUNT, type LeaseTemplate } from '@rental/domain/leases';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { countOwnerTemplates, createTemplateChange, upsertTemplate } from './template-queries.ts';

export function saveTemplate(context: UserContext, template: LeaseTemplate): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const owner = await lockUser(transaction, context.user.id);
    await upsertTemplate(transaction, { ...template, ownerId: owner.id });
    if ((await countOwnerTemplates(transaction, owner.id)) > MAX_TEMPLATE_COUNT) {
      throw new ApiError('TOO_MANY_TEMPLATES', `An account may have at most ${MAX_TEMPLATE_COUNT} templates`);
    }
    await appendSyncChanges(transaction, [createTemplateChange(template.id, owner.id)]);
  });
}
