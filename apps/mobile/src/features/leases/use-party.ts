import { getRoleParty, type Lease, type LeaseParty } from '@rental/domain/leases';
import { useUser } from '../../data/use-user';

/** Returns the side that the user is on in every lease, tenancy and thread. */
export function useParty(): LeaseParty {
  return getRoleParty(useUser().role);
}

export function useIsOwner(): boolean {
  return useParty() === 'owner';
}

export function useCounterpartName({ renterName, ownerName }: Pick<Lease, 'renterName' | 'ownerName'>): string {
  return useIsOwner() ? renterName : ownerName;
}
