import type { ListingMark, PreferenceFields } from '@rental/domain/matches';

export interface Tables {
  searchPreference: PreferenceFields & { id: string; isSearching: boolean };
  listingMark: Omit<ListingMark, 'id'> & { userId: string; listingId: string };
  listingAlert: { userId: string; listingId: string; isSent: boolean };
}
