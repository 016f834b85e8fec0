import { Language } from '../accounts/index.ts';
import { createTextSchema, Id, Instant, type } from '../values/index.ts';
import { Verification } from '../verifications/index.ts';

/** A submission with what a verifier needs in order to judge it. */
export const VerificationReview = type({
  verification: Verification,
  email: 'string',
  language: Language,
  /** The same professional's other rejections and revocations, newest first. */
  refusals: Verification.array(),
  /** Whether another account has submitted the same licence number. */
  isLicenceDuplicated: 'boolean',
  activeListingCount: 'number.integer',
  /** The pending submission to review next. */
  nextVerificationId: Id.or('null'),
});
export type VerificationReview = typeof VerificationReview.infer;

export const REPORT_SUBJECTS = ['listing', 'professional'] as const;
export const REPORT_REASONS = ['scam', 'inaccurate', 'unavailable', 'discrimination', 'harassment', 'other'] as const;

export const ReportFields = type({
  subject: type.enumerated(...REPORT_SUBJECTS),
  reason: type.enumerated(...REPORT_REASONS),
  details: createTextSchema(0, 1000),
});
export type ReportFields = typeof ReportFields.infer;

export const Report = ReportFields.merge({
  id: Id,
  /** Revoking a professional's verification upholds every open report about them. */
  status: "'open' | 'dismissed' | 'upheld'",
  listingId: Id,
  listingTitle: 'string',
  reporterName: 'string',
  professionalName: 'string',
  /** The professional's approved verification. */
  verificationId: Id.or('null'),
  createdAt: Instant,
});
export type Report = typeof Report.infer;
