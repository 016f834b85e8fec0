import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { createTemplateChange, getOwnerTemplate } from './template-queries.ts';

export function deleteTemplate(context: UserContext, templateId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const template = await getOwnerTemplate(transaction, templateId, context.user.id);
    await transaction.deleteFrom('leaseTemplate').where('id', '=', template.id).execute();
    await appendSyncChanges(transaction, [createTemplateChange(template.id, context.user.id)]);
  });
}
