import type { Listing } from '@rental/domain/listings';
import type { ReactNode } from 'react';

export function ReportListingButton(props: { listing: Listing }): ReactNode {
  return null;
}
