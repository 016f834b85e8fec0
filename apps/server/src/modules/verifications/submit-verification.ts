import type { ApiInputs } from '@rental/contract';
import type { Verification } from '@rental/domain/verifications';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { claimRecordId } from '../../infrastructure/claim-record-id.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { createSearchKey } from '../cities/search-key.ts';
import { grantDocumentAccess } from '../documents/grant-queries.ts';
import { lockOwnerDocuments } from '../documents/queries.ts';
import { createVerificationChange, findCurrentVerification, insertVerification } from './queries.ts';

export function submitVerification(
  context: UserContext,
  input: ApiInputs['verifications']['submit'],
): Promise<Verification> {
  return context.database.transaction().execute(async (transaction) => {
    await claimRecordId(transaction, context, input);
    const user = await lockUser(transaction, context.user.id);
    const documentIds = [input.idDocFileId, input.selfieFileId, input.licenceFileId];
    const documents = await lockOwnerDocuments(transaction, documentIds, user.id);
    const currentVerification = await findCurrentVerification(transaction, user.id);
    if (currentVerification?.id === input.id) {
      return currentVerification;
    }
    if (currentVerification) {
      throw new ApiError('INVALID_STATE', `User ${user.id} already has a ${currentVerification.status} verification`);
    }

    const verification = await insertVerification(transaction, {
      ...input,
      userId: user.id,
      status: 'pending',
      licenceKey: createSearchKey(input.licenceNumber),
      searchKey: [input.legalName, input.licenceNumber, input.licenceRegion, user.email].map(createSearchKey).join(' '),
      createdAt: getInstant(context.clock),
    });
    const documentChanges = await grantDocumentAccess(transaction, documents, {
      reason: 'verification',
      sourceId: verification.id,
      granteeId: null,
      listingTitle: null,
      createdAt: verification.createdAt,
    });
    await appendSyncChanges(transaction, [createVerificationChange(verification), ...documentChanges]);
    return verification;
  });
}
