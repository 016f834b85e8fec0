import type { ReactNode } from 'react';

export function OpenIssuesSection(props: { listingId?: string }): ReactNode {
  return null;
}
