import { CalendarDate, createTextSchema, CurrencyCode, Id, Instant, PositiveAmount, type } from '../values/index.ts';

export const TENANCY_STATUSES = ['active', 'ended'] as const;
export type TenancyStatus = (typeof TENANCY_STATUSES)[number];

export const Tenancy = type({
  id: Id,
  /** The latest fully signed lease. */
  leaseId: Id,
  listingId: Id,
  renterId: Id,
  ownerId: Id,
  status: type.enumerated(...TENANCY_STATUSES),
  startDate: CalendarDate,
  /** The last day: `moveOutDate`, or else the lease's end date. Null for an open end. */
  endDate: CalendarDate.or('null'),
  moveOutDate: CalendarDate.or('null'),
  /** The date that the renter asked for, until the owner responds. */
  requestedMoveOutDate: CalendarDate.or('null'),
  /** The date on which a party deleted their account. */
  closedDate: CalendarDate.or('null'),
  renterName: 'string',
  ownerName: 'string',
  address: 'string',
  timeZone: 'string',
  currency: CurrencyCode,
  /** Everything charged, future rent included, minus everything received. Negative for credit. */
  balance: 'number.integer',
  hasUnpaidPayments: 'boolean',
  /** The due date of the oldest unpaid payment, or the last due date if all are paid. */
  nextDueDate: CalendarDate,
});
export type Tenancy = typeof Tenancy.infer;

export const MoveOutFields = type({ moveOutDate: CalendarDate });
export type MoveOutFields = typeof MoveOutFields.infer;

export const ChargeFields = type({ note: createTextSchema(1, 200), amount: PositiveAmount, dueDate: CalendarDate });
export type ChargeFields = typeof ChargeFields.infer;

/** A payment stores no status: `getPaymentStatus` derives it, so that it is right offline too. */
export const Payment = type({
  id: Id,
  tenancyId: Id,
  kind: "'rent' | 'charge'",
  amount: 'number.integer',
  currency: CurrencyCode,
  dueDate: CalendarDate,
  periodStart: CalendarDate.or('null'),
  periodEnd: CalendarDate.or('null'),
  note: 'string | null',
  /** A cancelled payment keeps its `amount`, but nothing is owed for it. */
  isCancelled: 'boolean',
  /** The sum of the payment's ledger entries. */
  receivedAmount: 'number.integer',
  /** What is still owed, or negative for credit. See `calculateBalances`. */
  balance: 'number.integer',
  /** When the balance was settled. */
  paidAt: Instant.or('null'),
});
export type Payment = typeof Payment.infer;

export const EntryFields = type({ amount: PositiveAmount, receivedDate: CalendarDate, note: createTextSchema(0, 200) });
export type EntryFields = typeof EntryFields.infer;

/** An amount that changed hands. An entry is never changed: a `reversal` entry undoes it. */
export const LedgerEntry = type({
  id: Id,
  tenancyId: Id,
  paymentId: Id,
  /** A `deposit` entry is an amount that the owner kept from the deposit. */
  kind: "'received' | 'refund' | 'deposit' | 'reversal'",
  /** Positive if it lowers what the renter owes. */
  amount: 'number.integer',
  receivedDate: CalendarDate,
  note: 'string',
  recordedAt: Instant,
  isReversed: 'boolean',
});
export type LedgerEntry = typeof LedgerEntry.infer;

export const MAX_RECEIPT_COUNT = 10;

export const Receipt = type({
  id: Id,
  paymentId: Id,
  name: 'string',
  /** The reader's own copy, which the reader may since have deleted. */
  documentId: Id,
  createdAt: Instant,
});
export type Receipt = typeof Receipt.infer;
