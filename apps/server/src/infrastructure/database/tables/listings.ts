import type { Fee, ListingFields, ListingStatus } from '@rental/domain/listings';
import type { Generated, JSONColumnType } from 'kysely';

export interface Tables {
  photo: { id: string; ownerId: string; thumbhash: string; createdAt: string };
  listing: Omit<ListingFields, 'fees'> & {
    id: string;
    ownerId: string;
    status: ListingStatus;
    wasAutoArchived: Generated<boolean>;
    /** pg writes a JavaScript array as a PostgreSQL array, so a JSON array must be passed as text. */
    fees: JSONColumnType<Fee[]>;
    coverThumbhash: string | null;
    publishedAt: string | null;
    updatedAt: string;
  };
  listingReader: { listingId: string; userId: string };
  listingFollower: { listingId: string; userId: string };
}
