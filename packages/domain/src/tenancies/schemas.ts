import { CalendarDate, createTextSchema, CurrencyCode, Id, Instant, PositiveAmount, type } from '../values/index.ts';

export const TENANCY_STATUSES = ['active', 'ended'] as const;
export type TenancyStatus = (typeof TENANCY_STATUSES)[number];

export const Tenancy = type({
  id: Id,
  leaseId: Id,
  listingId: Id,
  renterId: Id,
  ownerId: Id,
  status: type.enumerated(...TENANCY_STATUSES),
  startDate: CalendarDate,
  endDate: CalendarDate,
  renterName: 'string',
  ownerName: 'string',
  address: 'string',
  timeZone: 'string',
  currency: CurrencyCode,
  /** The sum of all payments' balances, future ones included. */
  balance: 'number.integer',
  /** The due date of the oldest unpaid payment, or `endDate` if all are paid. */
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
  /** `amount` minus the payment's ledger entries. */
  balance: 'number.integer',
  /** When the entry that settled the payment was recorded. */
  paidAt: Instant.or('null'),
});
export type Payment = typeof Payment.infer;
