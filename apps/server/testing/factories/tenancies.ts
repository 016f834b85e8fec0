import type { Payment, Tenancy } from '@rental/domain/tenancies';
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
