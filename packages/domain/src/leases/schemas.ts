import { Language } from '../accounts/index.ts';
import { Fee } from '../listings/index.ts';
import {
  addMonths,
  Amount,
  CalendarDate,
  createTextSchema,
  CurrencyCode,
  Id,
  Instant,
  PositiveAmount,
  type,
} from '../values/index.ts';
import { Signature } from './signatures.ts';

export const MAX_DUE_DAY = 28;
export const MAX_LEASE_YEAR_COUNT = 10;
export const MAX_LEASE_TEXT_LENGTH = 100_000;

const LeaseStatus = type("'sent' | 'signed_by_renter' | 'fully_signed' | 'void'");
export type LeaseStatus = typeof LeaseStatus.infer;

const NegotiatedTerms = type({
  startDate: CalendarDate,
  /** The last day of the lease, or null for an open end. */
  endDate: CalendarDate.or('null'),
  rent: PositiveAmount,
  dueDay: type('number.integer >= 1').atMost(MAX_DUE_DAY),
  deposit: Amount,
  additionalTerms: createTextSchema(0, 20_000),
  /** One of the owner's templates, or null for the default template. */
  templateId: Id.or('null'),
});

/** What the owner enters. The currency and the fees come from the listing. */
export const OfferFields = NegotiatedTerms.merge({
  /** Applies only if `templateId` is null. */
  defaultTemplateLanguage: Language,
}).narrow(
  ({ startDate, endDate }, context) =>
    endDate === null ||
    (endDate > startDate && endDate < addMonths(startDate, 12 * MAX_LEASE_YEAR_COUNT)) ||
    context.reject({
      relativePath: ['endDate'],
      expected: `within ${MAX_LEASE_YEAR_COUNT} years after startDate`,
      actual: endDate,
    }),
);
export type OfferFields = typeof OfferFields.infer;

/** Parties, terms and text never change after the lease is sent. */
export const Lease = NegotiatedTerms.merge({
  id: Id,
  applicationId: Id,
  /** The lease that this one renews. */
  previousLeaseId: Id.or('null'),
  listingId: Id,
  renterId: Id,
  ownerId: Id,
  status: LeaseStatus,
  renterName: 'string',
  ownerName: 'string',
  address: 'string',
  /** The property's time zone. */
  timeZone: 'string',
  currency: CurrencyCode,
  fees: Fee.array(),
  occupants: 'number | null',
  additionalTerms: 'string',
  /** The language of `body`. */
  locale: 'string',
  body: 'string',
  /** The SHA-256 of `body`. */
  textHash: 'string',
  renterSignature: Signature.or('null'),
  ownerSignature: Signature.or('null'),
  sentAt: Instant,
  renterViewedAt: Instant.or('null'),
  ownerViewedAt: Instant.or('null'),
  renterSignedAt: Instant.or('null'),
  ownerSignedAt: Instant.or('null'),
  voidedAt: Instant.or('null'),
  /** Each party's copy of the sealed PDF. Null until it is stored, and after that party's account is deleted. */
  renterDocumentId: Id.or('null'),
  ownerDocumentId: Id.or('null'),
});
export type Lease = typeof Lease.infer;
