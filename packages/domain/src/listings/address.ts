import type { Listing } from './schemas.ts';

export function formatListingAddress(listing: Pick<Listing, 'addressLine' | 'district' | 'city'>): string {
  return [listing.addressLine, listing.district, listing.city.name].filter(Boolean).join(', ');
}
