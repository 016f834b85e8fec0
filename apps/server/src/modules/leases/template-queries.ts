import type { LeaseTemplate } from '@rental/domain/leases';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';

export function loadSyncedTemplates(database: Database, userId: string, ids: string[]): Promise<LeaseTemplate[]> {
  return database
    .selectFrom('leaseTemplate')
    .selectAll()
    .where('ownerId', '=', userId)
    .where('id', 'in', ids)
    .execute();
}

export async function getOwnerTemplate(
  database: Database,
  templateId: string,
  ownerId: string,
): Promise<LeaseTemplate> {
  const [template] = await loadSyncedTemplates(database, ownerId, [templateId]);
  return requireFound(template, 'Template', templateId);
}

export async function countOwnerTemplates(database: Database, ownerId: string): Promise<number> {
  const templates = await database.selectFrom('leaseTemplate').select('id').where('ownerId', '=', ownerId).execute();
  return templates.length;
}

/** Throws NOT_FOUND if the id belongs to another owner's template. */
export async function upsertTemplate(transaction: Transaction, template: Schema['leaseTemplate']): Promise<void> {
  const row = await transaction
    .insertInto('leaseTemplate')
    .values(template)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(template).where('leaseTemplate.ownerId', '=', template.ownerId),
    )
    .returning('id')
    .executeTakeFirst();
  requireFound(row, 'Template', template.id);
}

export function createTemplateChange(templateId: string, ownerId: string): SyncChange {
  return { collection: 'leaseTemplates', recordId: templateId, userIds: [ownerId] };
}
