import { useIsOwner } from '../leases/use-party';

/** The owner manages a listing on another screen than the one that renters see. */
export function useListingPath(listingId: string): string {
  return useIsOwner() ? `/my-listings/${listingId}` : `/listings/${listingId}`;
}
