import type { Listing } from '@rental/domain/listings';
import type { ReactNode } from 'react';

export function ApplyButton(props: { listing: Listing }): ReactNode {
  return null;
}
