import type { Listing } from '@rental/domain/listings';
import type { ReactNode } from 'react';

export function ListingApplicantsSection(props: { listing: Listing }): ReactNode {
  return null;
}
