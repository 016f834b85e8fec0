import type { Lease, LeaseParty } from '@rental/domain/leases';
import { useUser } from '../../data/use-user';

/** Returns the side that the user is on in every lease, tenancy and thread. */
export function useParty(): LeaseParty {
  return useUser().role === 'renter' ? 'renter' : 'owner';
}

export function useIsOwner(): boolean {
  return useParty() === 'owner';
}

export function useCounterpartName({ renterName, ownerName }: Pick<Lease, 'renterName' | 'ownerName'>): string {
  return useIsOwner() ? renterName : ownerName;
}
