import { randomUUID } from 'node:crypto';
import type { EntryFields, Payment, Tenancy } from '@rental/domain/tenancies';
import { pullRecords } from '../pull-records.ts';
import type { TestUser } from './accounts.ts';
import { createLeaseScenario, signLease, type LeaseScenario, type LeaseScenarioOptions } from './leases.ts';

export interface TenancyScenario extends LeaseScenario {
  tenancy: Tenancy;
  /** Ordered by due date. */
  payments: Payment[];
}

/** Returns the tenancy's payments by due date. */
export async function pullPayments(user: TestUser, tenancy: Tenancy): Promise<Payment[]> {
  const payments = await pullRecords(user, 'payments');
  return payments
    .filter((payment) => payment.tenancyId === tenancy.id)
    .sort((left, right) => left.dueDate.localeCompare(right.dueDate));
}

/** Creates a listing, an application and a lease, and has both parties sign it. */
export async function createTenancy(options?: LeaseScenarioOptions): Promise<TenancyScenario> {
  const scenario = await createLeaseScenario(options);
  await signLease(scenario.renter, scenario.lease);
  const lease = await signLease(scenario.professional, scenario.lease);
  const tenancies = await pullRecords(scenario.renter, 'tenancies');
  const tenancy = tenancies.find(({ leaseId }) => leaseId === lease.id);
  if (!tenancy) {
    throw new Error(`Lease ${lease.id} has no tenancy`);
  }
  return { ...scenario, lease, tenancy, payments: await pullPayments(scenario.renter, tenancy) };
}

/** Also records the whole deposit as held, and a move-out on 31 March 2027. The returned records predate both. */
export async function createEndingTenancy(options?: LeaseScenarioOptions): Promise<TenancyScenario> {
  const scenario = await createTenancy(options);
  const { tenancies } = scenario.professional.api;
  const { id } = scenario.tenancy;
  await tenancies.recordDeposit({ id, heldAmount: scenario.lease.deposit, receivedDate: '2027-01-08' });
  await tenancies.recordMoveOut({ id, moveOutDate: '2027-03-31' });
  return scenario;
}

export function buildEntry(overrides?: Partial<EntryFields>): EntryFields & { id: string } {
  return { id: randomUUID(), amount: 50_000, receivedDate: '2027-01-08', note: '', ...overrides };
}

/** Returns the id of the new ledger entry. */
export async function recordAmount(
  owner: TestUser,
  payment: Payment,
  overrides?: Partial<EntryFields>,
): Promise<string> {
  const entry = buildEntry(overrides);
  await owner.api.tenancies.recordAmount({ ...entry, paymentId: payment.id });
  return entry.id;
}
