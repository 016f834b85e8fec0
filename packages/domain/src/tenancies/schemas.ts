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
  /** The sum of all payments' balances, future ones included. */
  balance: 'number.integer',
  /** The due date of the oldest unpaid payment, or the last due date if all are paid. */
  nextDueDate: CalendarDate,
});
export type Tenancy = typeof Tenancy.infer;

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
