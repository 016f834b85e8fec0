import { randomUUID } from 'node:crypto';
import { calculateBalances, createTenancySchedule, getTenancyStatus } from '@rental/domain/tenancies';
import { getCalendarDate } from '@rental/domain/values';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { getLeaseTerms, listTenancyLeases } from './lease-queries.ts';
import { sumLedgerEntries } from './ledger-queries.ts';
import { insertPayment, listPayments, updatePayment } from './payment-queries.ts';
import { createPartyChange, lockTenancy, updateTenancy } from './queries.ts';

/** Adds, prorates, cancels and restores rent payments until they equal the schedule. Returns the changed ids. */
async function reconcileRent(
  transaction: Transaction,
  { id: tenancyId, moveOutDate, closedDate, currency }: Schema['tenancy'] & { currency: string },
  today: string,
): Promise<string[]> {
  const leases = await listTenancyLeases(transaction, tenancyId);
  const schedule = createTenancySchedule({ leases, moveOutDate, today }).filter(
    ({ periodStart }) => closedDate === null || periodStart <= closedDate,
  );
  const payments = (await listPayments(transaction, tenancyId)).filter(({ kind }) => kind === 'rent');
  const unscheduledPayments = new Set(payments.filter(({ isCancelled }) => !isCancelled));
  const changedIds: string[] = [];

  for (const item of schedule) {
    const payment = payments.find(
      ({ leaseId, periodStart }) => leaseId === item.leaseId && periodStart === item.periodStart,
    );
    if (!payment) {
      const id = randomUUID();
      await insertPayment(transaction, { ...item, id, tenancyId, currency, kind: 'rent', note: null });
      changedIds.push(id);
      continue;
    }
    unscheduledPayments.delete(payment);
    if (payment.isCancelled || payment.periodEnd !== item.periodEnd) {
      await updatePayment(transaction, payment.id, { ...item, isCancelled: false });
      changedIds.push(payment.id);
    }
  }
  for (const { id } of unscheduledPayments) {
    await updatePayment(transaction, id, { isCancelled: true });
    changedIds.push(id);
  }
  return changedIds;
}

/** Recalculates each payment's balance from the ledger. Returns the changed ids. */
async function reconcileBalances(transaction: Transaction, tenancyId: string, now: string): Promise<string[]> {
  const receivedAmounts = await sumLedgerEntries(transaction, tenancyId);
  const payments = (await listPayments(transaction, tenancyId)).map((stored) => ({
    ...stored,
    receivedAmount: receivedAmounts.get(stored.id) ?? 0,
    stored,
  }));
  const changedIds: string[] = [];
  for (const { id, receivedAmount, balance, isCancelled, stored } of calculateBalances(payments)) {
    const paidAt = balance > 0 || isCancelled ? null : (stored.paidAt ?? now);
    if (receivedAmount !== stored.receivedAmount || balance !== stored.balance || paidAt !== stored.paidAt) {
      await updatePayment(transaction, id, { receivedAmount, balance, paidAt });
      changedIds.push(id);
    }
  }
  return changedIds;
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
  const endDate = tenancy.moveOutDate ?? lease.endDate;
  await updateTenancy(transaction, tenancyId, { endDate, status: getTenancyStatus({ ...tenancy, endDate }, today) });
  const paymentIds = new Set([
    ...(await reconcileRent(transaction, { ...tenancy, currency: lease.currency }, today)),
    ...(await reconcileBalances(transaction, tenancyId, getInstant(clock))),
  ]);
  return [
    createPartyChange(tenancy, 'tenancies', tenancyId),
    ...[...paymentIds].map((paymentId) => createPartyChange(tenancy, 'payments', paymentId)),
  ];
}
