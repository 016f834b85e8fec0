import type { VerificationReview } from '@rental/domain/moderation';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import { findUser } from '../accounts/queries.ts';
import { findOwnerListings } from '../listings/queries.ts';
import { getVerification } from '../verifications/queries.ts';
import { findNextPendingId, findOtherRefusals, isLicenceDuplicated } from './review-queries.ts';

export async function getVerificationReview(
  { database }: AppContext,
  verificationId: string,
): Promise<VerificationReview> {
  const verification = await getVerification(database, verificationId);
  const { email, language } = requireFound(
    await findUser(database, verification.userId),
    'Verification',
    verificationId,
  );
  return {
    verification,
    email,
    language,
    refusals: await findOtherRefusals(database, verification),
    isLicenceDuplicated: await isLicenceDuplicated(database, verification),
    activeListingCount: (await findOwnerListings(database, verification.userId, 'active')).length,
    nextVerificationId: await findNextPendingId(database, verification),
  };
}
