import type { ApiInputs } from '@rental/contract';
import {
  findMissingDocumentCategories,
  getComparableIncome,
  getNextApplicationStatus,
  isProfileReadyToApply,
  MIN_COMPLETENESS_TO_APPLY,
  type Application,
} from '@rental/domain/applications';
import type { DocumentCategory } from '@rental/domain/documents';
import type { Profile } from '@rental/domain/profiles';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { claimRecordId } from '../../infrastructure/claim-record-id.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { assertNotSuspended } from '../accounts/suspension.ts';
import { grantDocumentAccess } from '../documents/grant-queries.ts';
import { lockOwnerDocuments } from '../documents/queries.ts';
import { closeInvitations } from '../invitations/queries.ts';
import { addListingReader, lockReadableListing } from '../listings/queries.ts';
import { findProfile } from '../profiles/queries.ts';
import { storeProfileFacts } from '../profiles/store-profile-facts.ts';
import { announceEvent } from './announce-event.ts';
import { findOrStartApplication } from './find-or-start-application.ts';
import { createApplicationChange, updateApplication } from './queries.ts';
import { serializeAttachments } from './serialize-attachments.ts';

function assertReadyToApply(profile: Profile | undefined, documents: { category: DocumentCategory }[]): void {
  if (!profile || !isProfileReadyToApply(profile)) {
    const message = `completeness must be at least ${MIN_COMPLETENESS_TO_APPLY}, received ${profile?.completeness ?? 0}`;
    throw new ApiError('PROFILE_INCOMPLETE', message);
  }
  const missingCategories = findMissingDocumentCategories(documents);
  if (missingCategories.length > 0) {
    throw new ApiError('DOCUMENTS_MISSING', `documentIds lacks these categories: ${missingCategories.join(', ')}`);
  }
}

export function submitApplication(
  context: UserContext,
  input: ApiInputs['applications']['submit'],
): Promise<Application> {
  const { id, listingId, moveIn, documentIds, ...facts } = input;
  return context.database.transaction().execute(async (transaction) => {
    await claimRecordId(transaction, context, input);
    const renter = await lockUser(transaction, context.user.id);
    await assertNotSuspended(transaction, renter.id);
    const listing = await lockReadableListing(transaction, listingId, renter.id);
    const now = getInstant(context.clock);
    const application = await findOrStartApplication(transaction, { id, renter, listing, moveIn, now });
    if (application.submittedAt) {
      return application;
    }
    const status = getNextApplicationStatus(application.status, 'submit');

    // This locks the conversation, which precedes documents in the lock order.
    const eventChanges = await announceEvent(transaction, context.clock, {
      event: 'application_submitted',
      path: `/applications/${application.id}`,
      listing,
      renterId: renter.id,
      recipient: 'owner',
    });
    const documents = await lockOwnerDocuments(transaction, documentIds, renter.id);
    assertReadyToApply(await findProfile(transaction, renter.id), documents);

    const { changes: profileChanges } = await storeProfileFacts(transaction, context.clock, renter, facts);
    const submittedApplication = await updateApplication(transaction, application.id, {
      status,
      moveIn,
      renterName: facts.legalName,
      profileSnapshot: facts,
      comparableIncome: getComparableIncome(facts, listing.currency),
      documents: serializeAttachments(documents),
      submittedAt: now,
      updatedAt: now,
    });
    const documentChanges = await grantDocumentAccess(transaction, documents, {
      reason: 'application',
      sourceId: application.id,
      granteeId: listing.ownerId,
      listingTitle: listing.title,
      createdAt: now,
    });
    await appendSyncChanges(transaction, [
      createApplicationChange(submittedApplication),
      await addListingReader(transaction, listingId, renter.id),
      ...(await closeInvitations(transaction, { listingIds: [listingId], renterId: renter.id })),
      ...profileChanges,
      ...eventChanges,
      ...documentChanges,
    ]);
    return submittedApplication;
  });
}
