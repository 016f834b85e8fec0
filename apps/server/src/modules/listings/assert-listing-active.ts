import type { Listing } from '@rental/domain/listings';
import { ApiError } from '../../infrastructure/api-error.ts';

/** An active listing also proves that its owner is verified. */
export function assertListingActive({ id, status }: Listing): void {
  if (status !== 'active') {
    throw new ApiError('LISTING_UNAVAILABLE', `Listing ${id} must be active, but its status is ${status}`);
  }
}
