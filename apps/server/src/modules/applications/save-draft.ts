import type { ApiInputs } from '@rental/contract';
import type { Application } from '@rental/domain/applications';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { lockOwnerDocuments } from '../documents/queries.ts';
import { addListingReader, lockReadableListing } from '../listings/queries.ts';
import { storeProfileFacts } from '../profiles/store-profile-facts.ts';
import { findOrStartApplication } from './find-or-start-application.ts';
import { createApplicationChange, updateApplication } from './queries.ts';
import { serializeAttachments } from './serialize-attachments.ts';

/** A draft shares nothing with the owner: its facts go to the profile, and its documents get no grant. */
export function saveDraft(context: UserContext, input: ApiInputs['applications']['saveDraft']): Promise<Application> {
  const { id, listingId, moveIn, documentIds, ...facts } = input;
  return context.database.transaction().execute(async (transaction) => {
    const renter = await lockUser(transaction, context.user.id);
    const listing = await lockReadableListing(transaction, listingId, renter.id);
    const now = getInstant(context.clock);
    const application = await findOrStartApplication(transaction, { id, renter, listing, moveIn, now });
    if (application.status !== 'draft') {
      throw new ApiError('INVALID_STATE', `status must be draft, received ${application.status}`);
    }

    const { changes } = await storeProfileFacts(transaction, context.clock, renter, facts);
    const documents = serializeAttachments(await lockOwnerDocuments(transaction, documentIds, renter.id));
    const draft = await updateApplication(transaction, application.id, { moveIn, documents, updatedAt: now });
    changes.push(createApplicationChange(draft), await addListingReader(transaction, listingId, renter.id));
    await appendSyncChanges(transaction, changes);
    return draft;
  });
}
