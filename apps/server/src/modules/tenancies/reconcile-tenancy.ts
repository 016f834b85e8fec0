import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { calculateBalances, createTenancySchedule, getTenancyStatus, type TenancyRent } from '@rental/domain/tenancies';
import { getCalendarDate } from '@rental/domain/values';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { getLeaseTerms, listTenancyLeases } from './lease-queries.ts';
import { sumLedgerEntries } from './ledger-queries.ts';
import { buildUnpaidPayment, listPayments, upsertPayments, type PaymentRow } from './payment-queries.ts';
import { createPartyChange, lockTenancy, updateTenancy } from './queries.ts';

function isSamePeriod(payment: PaymentRow, rent: TenancyRent): boolean {
  return payment.leaseId === rent.leaseId && payment.periodStart === rent.periodStart;
}

/** Adds, prorates, cancels and restores rent payments until they equal `schedule`. Returns all payments by due date. */
function applySchedule(
  payments: PaymentRow[],
  schedule: TenancyRent[],
  { tenancyId, currency }: Pick<PaymentRow, 'tenancyId' | 'currency'>,
): PaymentRow[] {
  const existingPayments = payments.map((payment) => {
    const rent = schedule.find((candidate) => isSamePeriod(payment, candidate));
    return payment.kind === 'rent' ? { ...payment, ...rent, isCancelled: rent === undefined } : payment;
  });
  const newPayments = schedule
    .filter((rent) => !payments.some((payment) => isSamePeriod(payment, rent)))
    .map((rent) => buildUnpaidPayment({ ...rent, id: randomUUID(), tenancyId, currency, kind: 'rent', note: null }));

  return [...existingPayments, ...newPayments].sort(
    (left, right) => left.dueDate.localeCompare(right.dueDate) || left.id.localeCompare(right.id),
  );
}

/** `receivedAmounts` holds the sum of the ledger entries by payment id. */
function applyLedger(payments: PaymentRow[], receivedAmounts: Map<string, number>, now: string): PaymentRow[] {
  const receivedPayments = payments.map((payment) => ({
    ...payment,
    receivedAmount: receivedAmounts.get(payment.id) ?? 0,
  }));

  return calculateBalances(receivedPayments).map((payment) => {
    const isPaid = payment.balance <= 0 && !payment.isCancelled;
    return { ...payment, paidAt: isPaid ? (payment.paidAt ?? now) : null };
  });
}

/**
 * Derives the tenancy's end date, status, rent payments and balances from its leases, move-out date and ledger. Every
 * use case that changes one of those calls this afterwards. A second call changes nothing.
 */
export async function reconcileTenancy(
  transaction: Transaction,
  clock: Clock,
  tenancyId: string,
): Promise<SyncChange[]> {
  const tenancy = await lockTenancy(transaction, tenancyId);
  const lease = await getLeaseTerms(transaction, tenancy.leaseId);
  const today = getCalendarDate(clock.now(), lease.timeZone);
  const { moveOutDate, closedDate } = tenancy;
  const endDate = moveOutDate ?? lease.endDate;
  await updateTenancy(transaction, tenancyId, { endDate, status: getTenancyStatus({ endDate, closedDate }, today) });

  const leases = await listTenancyLeases(transaction, tenancyId);
  const schedule = createTenancySchedule({ leases, moveOutDate, today }).filter(
    ({ periodStart }) => closedDate === null || periodStart <= closedDate,
  );
  const storedPayments = await listPayments(transaction, tenancyId);
  const scheduledPayments = applySchedule(storedPayments, schedule, { tenancyId, currency: lease.currency });
  const payments = applyLedger(scheduledPayments, await sumLedgerEntries(transaction, tenancyId), getInstant(clock));

  const storedPaymentsById = new Map(storedPayments.map((payment) => [payment.id, payment]));
  const changedPayments = payments.filter((payment) => !isDeepStrictEqual(payment, storedPaymentsById.get(payment.id)));
  return [
    createPartyChange(tenancy, 'tenancies', tenancyId),
    ...(await upsertPayments(transaction, tenancy, changedPayments)),
  ];
}
