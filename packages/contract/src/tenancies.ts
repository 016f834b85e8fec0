import {
  ChargeFields,
  DeductionFields,
  Deposit,
  DepositFields,
  DepositReturnFields,
  DisputeFields,
  EntryFields,
  LedgerEntry,
  MoveOutFields,
  Payment,
  Receipt,
  Tenancy,
} from '@rental/domain/tenancies';
import { CalendarDate, Id, type } from '@rental/domain/values';
import { ById, defineRoute, NoContent } from './define-route.ts';

const DepositRevision = type({ id: Id, revision: 'number.integer' });

export const routes = {
  addCharge: defineRoute('POST', '/tenancies/{tenancyId}/charges')
    .input(ChargeFields.merge({ id: Id, tenancyId: Id }))
    .output(Payment),
  cancelCharge: defineRoute('POST', '/payments/{id}/cancel').input(ById).output(NoContent),
  /** `id` is that of the new ledger entry, here and in the next two routes. */
  markReceived: defineRoute('POST', '/payments/{paymentId}/mark-received')
    .input(type({ id: Id, paymentId: Id }))
    .output(Payment),
  recordAmount: defineRoute('POST', '/payments/{paymentId}/entries')
    .input(EntryFields.merge({ id: Id, paymentId: Id }))
    .output(Payment),
  recordRefund: defineRoute('POST', '/tenancies/{tenancyId}/refunds')
    .input(EntryFields.merge({ id: Id, tenancyId: Id }))
    .output(NoContent),
  reverseEntry: defineRoute('POST', '/ledger-entries/{id}/reverse').input(ById).output(NoContent),
  attachReceipt: defineRoute('POST', '/payments/{paymentId}/receipts')
    .input(type({ paymentId: Id, documentId: Id }))
    .output(NoContent),
  getStatementUrls: defineRoute('GET', '/tenancies/{id}/statement-urls')
    .input(ById)
    .output(type({ pdf: 'string', csv: 'string' })),

  recordDeposit: defineRoute('PUT', '/deposits/{id}/held-amount').input(DepositFields.merge(ById)).output(NoContent),
  setDeductions: defineRoute('PUT', '/deposits/{id}/deductions').input(DeductionFields.merge(ById)).output(NoContent),
  acceptDeductions: defineRoute('POST', '/deposits/{id}/accept').input(DepositRevision).output(NoContent),
  disputeDeductions: defineRoute('POST', '/deposits/{id}/dispute')
    .input(DisputeFields.merge(DepositRevision))
    .output(NoContent),
  returnDeposit: defineRoute('POST', '/deposits/{id}/return').input(DepositReturnFields.merge(ById)).output(NoContent),

  requestMoveOut: defineRoute('PUT', '/tenancies/{id}/move-out-request')
    .input(MoveOutFields.merge(ById))
    .output(NoContent),
  /** The renter withdraws the request, or the owner declines it. */
  closeMoveOutRequest: defineRoute('DELETE', '/tenancies/{id}/move-out-request').input(ById).output(NoContent),
  /** Sets or corrects the date. Null cancels the move-out. */
  recordMoveOut: defineRoute('PUT', '/tenancies/{id}/move-out')
    .input(type({ id: Id, moveOutDate: CalendarDate.or('null') }))
    .output(NoContent),
};

export const collections = {
  tenancies: Tenancy,
  payments: Payment,
  ledgerEntries: LedgerEntry,
  receipts: Receipt,
  deposits: Deposit,
};

export const errorStatuses = {
  DATE_IN_FUTURE: 422,
  DEDUCTIONS_CHANGED: 409,
  DEDUCTIONS_EXCEED_DEPOSIT: 422,
  DEDUCTION_EXCEEDS_BALANCE: 422,
  DEPOSIT_EXCEEDED: 422,
  MOVE_OUT_DATE_INVALID: 422,
  RECEIPT_LIMIT_REACHED: 422,
  REFUND_EXCEEDS_CREDIT: 422,
  RENEWAL_START_INVALID: 422,
  TENANCY_NOT_RENEWABLE: 409,
};
