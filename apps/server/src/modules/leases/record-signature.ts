import type { User } from '@rental/domain/accounts';
import { getLeaseParty, type Lease, type SigningFields } from '@rental/domain/leases';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { findSavedSignature, insertLeaseSignature, upsertSavedSignature } from './signature-queries.ts';

/** Stores the evidence of a signing, and saves the signature for the signer's next lease. */
export async function recordSignature(
  transaction: Transaction,
  context: UserContext,
  { signer, lease, fields }: { signer: User; lease: Lease; fields: SigningFields },
): Promise<SyncChange> {
  const { name, path, textHash, timeZone, hasConsented } = fields;
  if (textHash !== lease.textHash) {
    throw new ApiError('INVALID_STATE', `textHash must be ${lease.textHash}, received ${textHash}`);
  }
  const savedSignature = await findSavedSignature(transaction, signer.id);
  if (!savedSignature && !hasConsented) {
    throw new ApiError('CONSENT_REQUIRED', 'hasConsented must be true for a first signing');
  }

  const signedAt = getInstant(context.clock);
  const consentedAt = savedSignature?.consentedAt ?? signedAt;
  const party = getLeaseParty(lease, signer.id);
  await insertLeaseSignature(transaction, {
    leaseId: lease.id,
    party,
    signerId: signer.id,
    name,
    path,
    textHash,
    email: signer.email,
    signInMethod: context.session.signInMethod,
    ipAddress: context.ipAddress,
    timeZone,
    consentedAt,
    sentAt: lease.sentAt,
    firstViewedAt: lease[`${party}ViewedAt`] ?? signedAt,
    signedAt,
  });
  return upsertSavedSignature(transaction, { id: signer.id, name, path, consentedAt });
}
