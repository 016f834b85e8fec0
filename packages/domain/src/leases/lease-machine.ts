import { setup } from 'xstate';
import type { Role } from '../accounts/index.ts';
import { canTransition, getNextStatus } from '../values/index.ts';
import type { Lease, LeaseStatus } from './schemas.ts';

export type LeaseParty = 'renter' | 'owner';
export type Parties = Pick<Lease, 'renterId' | 'ownerId'>;
export type LeaseEvent = 'renterSign' | 'ownerSign' | 'void';

export const PENDING_LEASE_STATUSES: LeaseStatus[] = ['sent', 'signed_by_renter'];

const leaseMachine = setup({}).createMachine({
  id: 'lease',
  initial: 'sent',
  states: {
    sent: { on: { renterSign: 'signed_by_renter', void: 'void' } },
    signed_by_renter: { on: { ownerSign: 'fully_signed', void: 'void' } },
    fully_signed: {},
    void: {},
  },
});

export function canApplyLeaseEvent(status: LeaseStatus, event: LeaseEvent): boolean {
  return canTransition(leaseMachine, status, event);
}

export function getNextLeaseStatus(status: LeaseStatus, event: LeaseEvent): LeaseStatus {
  return getNextStatus(leaseMachine, status, event);
}

/** `userId` must be one of the two parties. */
export function getLeaseParty(lease: Pick<Lease, 'renterId'>, userId: string): LeaseParty {
  return lease.renterId === userId ? 'renter' : 'owner';
}

export function getRoleParty(role: Role): LeaseParty {
  return role === 'renter' ? 'renter' : 'owner';
}

export function getCounterpartId({ renterId, ownerId }: Parties, userId: string): string {
  return userId === renterId ? ownerId : renterId;
}

export function getOtherLeaseParty(lease: Pick<Lease, 'renterId'>, userId: string): LeaseParty {
  return lease.renterId === userId ? 'owner' : 'renter';
}
