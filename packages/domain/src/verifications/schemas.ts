import { PersonName } from '../accounts/index.ts';
import { createTextSchema, Id, Instant, type } from '../values/index.ts';

export const VerificationStatus = type("'pending' | 'approved' | 'rejected' | 'revoked'");
export type VerificationStatus = typeof VerificationStatus.infer;

export const VerificationFields = type({
  legalName: PersonName,
  idDocFileId: Id,
  selfieFileId: Id,
  licenceNumber: createTextSchema(1, 80),
  licenceRegion: createTextSchema(1, 120),
  licenceFileId: Id,
});
export type VerificationFields = typeof VerificationFields.infer;
export type VerificationFileField = 'idDocFileId' | 'selfieFileId' | 'licenceFileId';

/** What a verifier gives with a rejection or a revocation. */
export const RefusalFields = type({ reason: createTextSchema(1, 500) });
export type RefusalFields = typeof RefusalFields.infer;

export const Verification = VerificationFields.merge({
  id: Id,
  userId: Id,
  status: VerificationStatus,
  reason: 'string | null',
  reviewedAt: Instant.or('null'),
  createdAt: Instant,
});
export type Verification = typeof Verification.infer;
