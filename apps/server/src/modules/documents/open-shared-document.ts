import { requireFound } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { getUser } from '../accounts/queries.ts';
import { createPages, type Pages } from './document-urls.ts';
import { createAccessChange, findUsableGrant, recordOpening } from './grant-queries.ts';
import { getDocument } from './queries.ts';

export function openSharedDocument(context: UserContext, documentId: string): Promise<Pages> {
  return context.database.transaction().execute(async (transaction) => {
    const viewer = await getUser(transaction, context.user.id);
    const grant = requireFound(await findUsableGrant(transaction, documentId, viewer), 'Document', documentId);
    const document = await getDocument(transaction, documentId);
    await recordOpening(transaction, grant, getInstant(context.clock));
    await appendSyncChanges(transaction, [createAccessChange(document)]);
    return createPages(context, document, `/files/viewers/${viewer.id}/documents/${documentId}`);
  });
}
